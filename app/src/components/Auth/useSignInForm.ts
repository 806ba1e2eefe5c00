import type {Credentials} from '@wfs/domain';
import {useFormik} from 'formik';
import {credentialsForm} from '../../features/auth/forms';
import {signIn} from '../../features/auth/signIn';
import {useDispatcher, useSelect} from '../../store/hooks';

export type SignInForm = ReturnType<typeof useFormik<Credentials>>;

/** The form's `status` is the message that explains the last failure. */
export function useSignInForm(server: string): SignInForm {
  const dispatch = useDispatcher();
  const companyCode = useSelect(state => state.preferences.companyCode);
  const endedBecause = useSelect(state => state.auth.endedBecause);

  return useFormik<Credentials>({
    initialValues: {company_code: companyCode, username: '', password: ''},
    initialStatus: endedBecause,
    validationSchema: credentialsForm,
    onSubmit: async (typed, {setStatus}) => {
      setStatus(null);
      setStatus(
        server
          ? await dispatch(signIn(server, typed))
          : 'Tap Server and enter its address first',
      );
    },
  });
}
