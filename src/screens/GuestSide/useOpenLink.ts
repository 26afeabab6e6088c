import {parseLink} from '@foyer/domain/links';
import {StackActions} from '@react-navigation/native';
import {useAppNavigation} from '../../navigation/routes';

/** The returned function opens the Foyer link in `text`, and returns false if it has none. */
export function useOpenLink(method: 'push' | 'replace') {
  const navigation = useAppNavigation();
  return function openLink(text: string): boolean {
    const link = parseLink(text);
    if (link?.type === 'registration') {
      navigation.dispatch(
        StackActions[method]('Registration', {slug: link.slug}),
      );
    } else if (link?.type === 'guestPage') {
      navigation.dispatch(
        StackActions[method]('GuestLink', {accessToken: link.accessToken}),
      );
    }
    return link !== null;
  };
}
