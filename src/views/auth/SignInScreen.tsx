import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Notice, PasswordField, Screen, TextField, useZodForm } from '../../components';
import { useAuthentication } from '../../hooks/auth/useAuthentication';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../navigation/types';
import { Brand } from './Brand';
import { LanguageSelect } from './LanguageSelect';
import { signInSchema } from './schemas';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { signIn, expiredEmail } = useAuthentication();
  const form = useZodForm(signInSchema, { email: expiredEmail ?? '', password: '' });
  const { run, isPending, errorMessage } = useAction(signIn, { form });
  const submitForm = form.handleSubmit((input) => run(input));

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Screen
        footer={errorMessage && <Notice tone="alert" message={errorMessage} />}
        actions={
          <>
            <Button
              variant="secondary"
              label={t('auth.signUp.title')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button label={t('auth.signIn.title')} isLoading={isPending} onPress={submitForm} />
          </>
        }
      >
        <Brand />
        {expiredEmail ? <Notice tone="due" message={t('auth.signIn.sessionEnded')} /> : null}
        <TextField
          form={form}
          name="email"
          kind="email"
          label={t('auth.email')}
          nextName="password"
        />
        <View>
          <PasswordField
            form={form}
            name="password"
            label={t('auth.password')}
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
          />
          <Button
            variant="text"
            label={t('auth.signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
        </View>
        <LanguageSelect />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
