import {Linking} from 'react-native';

/**
 * Rejects when no app takes the link. It does not ask `canOpenURL` first, which
 * says no for any installed app that the manifest does not declare.
 */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}
