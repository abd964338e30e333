import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsEditorSessionExpired } from '../../store/session.slice';

/** Pushes the sign-in screen over the current screen after a 401 from an editor route. */
export function useSignInOnExpiry(): void {
  const navigation = useAppNavigation();
  const isExpired = useAppSelector(selectIsEditorSessionExpired);

  useEffect(() => {
    if (isExpired) navigation.navigate('EditorSignIn');
  }, [isExpired, navigation]);
}
