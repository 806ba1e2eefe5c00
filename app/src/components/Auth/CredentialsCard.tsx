import Building from 'lucide-react-native/icons/building';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import UserRound from 'lucide-react-native/icons/user-round';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii} from '../../constants/theme';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {IconButton} from '../ui/IconButton';
import {Problem} from '../ui/Problem';
import {bindField, TextField, type TextFieldHandle} from '../ui/TextField';
import type {SignInForm} from './useSignInForm';

export function CredentialsCard({form}: {form: SignInForm}): ReactElement {
  const username = useRef<TextFieldHandle>(null);
  const password = useRef<TextFieldHandle>(null);
  const [revealed, setRevealed] = useState(false);

  return (
    <View style={styles.panel}>
      <AppText centered size="body" weight="semibold">
        Use the account from your employer
      </AppText>
      <TextField
        label="Company code"
        icon={Building}
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => username.current?.focus()}
        {...bindField(form, 'company_code')}
      />
      <TextField
        ref={username}
        label="Username"
        icon={UserRound}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
        {...bindField(form, 'username')}
      />
      <TextField
        ref={password}
        label="Password"
        icon={Lock}
        autoComplete="current-password"
        enterKeyHint="go"
        secureTextEntry={!revealed}
        onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
        trailing={
          <IconButton
            label={revealed ? 'Hide what I typed' : 'Show what I typed'}
            icon={revealed ? EyeOff : Eye}
            onPress={() => setRevealed(!revealed)}
          />
        }
        {...bindField(form, 'password')}
      />
      <Problem message={form.status} />
      <Button
        label="Sign in"
        icon={LogIn}
        busy={form.isSubmitting}
        onPress={form.submitForm}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    padding: 20,
    borderRadius: radii.hero,
    backgroundColor: palette.brand,
  },
  submit: {marginTop: 6, borderRadius: radii.field},
});
