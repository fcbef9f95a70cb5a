import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

import {Header} from '@app/components/ui/header';

import {NetworkBadge} from './network-badge';

/** The first screen of a flow closes it, and the others go back. */
export function FlowHeader({title}: {title: string}) {
  const navigation = useNavigation();
  const {key} = useRoute();
  const isFirstScreen = useNavigationState(
    state => state.routes[0]?.key === key,
  );

  return (
    <Header
      title={title}
      badge={<NetworkBadge />}
      onBack={isFirstScreen ? undefined : navigation.goBack}
      onClose={isFirstScreen ? navigation.goBack : undefined}
    />
  );
}
