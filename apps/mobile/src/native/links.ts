import { Linking } from 'react-native';
import { defer, filter, merge, Observable } from 'rxjs';

// `canOpenURL` is not asked first, because it answers false for a scheme that the app's manifest does not list.
export function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

const laterUrls$ = new Observable<string>((subscriber) => {
  const subscription = Linking.addEventListener('url', ({ url }) => subscriber.next(url));
  return () => subscription.remove();
});

const launchUrl$ = defer(() => Linking.getInitialURL().catch(() => null)).pipe(filter(Boolean));

export const incomingUrls$ = merge(launchUrl$, laterUrls$);
