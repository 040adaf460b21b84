import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Ignores the back button and gesture while isLocked. The screen can still replace itself. */
export function useBackLock(isLocked: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(isLocked, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    }
  });
}
