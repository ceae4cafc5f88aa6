import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { credentials, email } from '@kairan/contract';
import { useDevice, useDeviceSession, useSessionState } from '../../../core/session';
import { checkSso, finishSso, logIn } from '../../../services/auth';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';
import { enteredEmailStore } from '../store/enteredEmail';

const signInSchema = z.discriminatedUnion('method', [
  credentials.extend({ method: z.literal('password') }),
  z.object({ method: z.literal('sso'), email, password: z.string() }),
]);
type SignInValues = z.output<typeof signInSchema>;

export function useSignInForm() {
  const session = useDeviceSession();
  const navigation = useNavigation();
  const { sso } = useDevice();
  const { endedBy } = useSessionState();

  async function signInWithSso(address: string) {
    const guestHttp = session.guestHttp();
    await checkSso(guestHttp, address);
    const codeExchange = await sso.openLogin(guestHttp.serverUrl, address);
    if (codeExchange) await session.signIn((http) => finishSso(http, codeExchange));
  }

  const { control, submit, isSubmitting, error } = useSubmittedForm(
    signInSchema,
    { method: 'password', email: '', password: '' },
    ({ method, ...values }) =>
      method === 'sso'
        ? signInWithSso(values.email)
        : session.signIn((http) => logIn(http, values)),
  );
  const { field: methodField } = useController({ control, name: 'method' });
  const enteredEmail = useWatch({ control, name: 'email' });

  function submitForm(method: SignInValues['method']) {
    if (isSubmitting) return;
    methodField.onChange(method);
    submit();
  }

  function openPasswordReset() {
    enteredEmailStore.setState({ email: enteredEmail });
    navigation.navigate('ForgotPassword');
  }

  return {
    control,
    submitForm,
    openPasswordReset,
    pendingMethod: isSubmitting ? methodField.value : undefined,
    error: error ?? endedBy,
  };
}
