import { createStyles, fonts, radius, spacing, TOUCH_TARGET, typography } from '../theme';

export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.alert, boxShadow: `0 0 0 1px ${colors.alert}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.neutralContainer },
  // A `lineHeight` would misalign single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: spacing.md },
}));
