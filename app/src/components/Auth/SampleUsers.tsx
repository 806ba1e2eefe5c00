import type {SampleAccounts} from '@wfs/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../constants/theme';
import {fetchSampleAccounts} from '../../features/auth/signIn';
import {useDispatcher} from '../../store/hooks';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import type {SignInForm} from './useSignInForm';

/** On the demo server, offers each sample user in one tap. */
export function SampleUsers({
  server,
  form,
}: {
  server: string;
  form: SignInForm;
}): ReactElement | null {
  const dispatch = useDispatcher();
  const [samples, setSamples] = useState<SampleAccounts | null>(null);

  useEffect(() => {
    dispatch(fetchSampleAccounts(server)).then(
      found => found && setSamples(found),
    );
  }, [dispatch, server]);

  if (!samples) {
    return null;
  }

  const {company_code, password, users} = samples;
  async function signInAs(username: string): Promise<void> {
    await form.setValues({
      company_code,
      username,
      password: password ?? form.values.password,
    });
    await form.submitForm();
  }

  return (
    <View style={styles.samples}>
      <AppText centered color={palette.inkMuted}>
        This server holds sample data. Try it as:
      </AppText>
      <View style={styles.users}>
        {users.map(({username}) => (
          <Button
            key={username}
            small
            look="plain"
            label={username}
            onPress={() => !form.isSubmitting && signInAs(username)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  samples: {gap: 8},
  users: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
});
