import { addNetworkStateListener } from 'expo-network';
import { distinctUntilChanged, Observable } from 'rxjs';

// `isConnected` rather than `isInternetReachable`, because the server may be on the local network.
export const isOnline$ = new Observable<boolean>((subscriber) => {
  const subscription = addNetworkStateListener(({ isConnected }) => subscriber.next(isConnected ?? false));
  return () => subscription.remove();
}).pipe(distinctUntilChanged());
