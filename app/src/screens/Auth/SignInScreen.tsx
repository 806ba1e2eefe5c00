import Server from 'lucide-react-native/icons/server';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BrandHeader} from '../../components/Auth/BrandHeader';
import {CredentialsCard} from '../../components/Auth/CredentialsCard';
import {SampleUsers} from '../../components/Auth/SampleUsers';
import {ServerSheet} from '../../components/Auth/ServerSheet';
import {useSignInForm} from '../../components/Auth/useSignInForm';
import {Button} from '../../components/ui/Button';
import {Screen} from '../../components/ui/Screen';
import {gutter} from '../../constants/theme';
import {defaultServerUrl} from '../../platform/server';
import {useSelect} from '../../store/hooks';

export function SignInScreen(): ReactElement {
  const server =
    useSelect(state => state.preferences.server) ?? defaultServerUrl;
  const form = useSignInForm(server);
  const [choosingServer, setChoosingServer] = useState(!server);
  const {bottom} = useSafeAreaInsets();

  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: bottom + gutter}}>
        <BrandHeader />
        <View style={styles.column}>
          <CredentialsCard form={form} />
          {server ? (
            <SampleUsers key={server} server={server} form={form} />
          ) : null}
          <Button
            small
            look="link"
            label="Server"
            icon={Server}
            onPress={() => setChoosingServer(true)}
          />
        </View>
      </ScrollView>
      {choosingServer && (
        <ServerSheet server={server} onClose={() => setChoosingServer(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {gap: 14, paddingHorizontal: gutter},
});
