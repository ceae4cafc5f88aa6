import { useNavigation } from '@react-navigation/native';
import { passwordChoice } from '@kairan/contract';
import { useDeviceSession } from '../../../core/session';
import { setPassword } from '../../../services/auth';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';

/** People paste either the code or the whole link. */
const codeIn = (pasted: string) => /code=(\w+)/.exec(pasted)?.[1] ?? pasted;

export function useSetPasswordForm(linkedCode = '') {
  const session = useDeviceSession();
  const navigation = useNavigation();
  return useSubmittedForm(
    passwordChoice,
    { code: linkedCode, password: '' },
    async ({ code, password }) => {
      const userBefore = session.state.getState().account?.myId;
      await session.signIn((http) => setPassword(http, { code: codeIn(code), password }));
      // Anyone else gets new screens anyway.
      if (userBefore === session.state.getState().account?.myId) navigation.goBack();
    },
  );
}
