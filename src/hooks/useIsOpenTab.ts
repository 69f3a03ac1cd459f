import { useNavigationState, useRoute } from '@react-navigation/native';

/** Unlike `useIsFocused`, this stays true while a sheet lies over the tab. */
export function useIsOpenTab() {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
