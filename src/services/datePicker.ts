/** Props of the system's date dialog. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  isVisible: boolean;
  /** Defaults to today. */
  value?: string;
  minimumDate?: string;
  maximumDate?: string;
  /** A BCP 47 tag. Android uses the system language regardless. */
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}
