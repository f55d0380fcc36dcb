import { AppState } from 'react-native';
import { distinctUntilChanged, Observable } from 'rxjs';

// iOS reports 'inactive' at launch and under system UI such as an alert. The app is still visible then.
export const isForeground$ = new Observable<boolean>((subscriber) => {
  subscriber.next(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) => subscriber.next(state !== 'background'));
  return () => subscription.remove();
}).pipe(distinctUntilChanged());
