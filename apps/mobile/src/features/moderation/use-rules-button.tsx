import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useLayoutEffect } from 'react';
import { IconButton } from '../../ui/button';

/** Puts a link to the community rules in the screen's header. */
export function useRulesButton(): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={ShieldCheck}
          color="muted"
          label="Community rules"
          onPress={() => navigation.navigate('CommunityRules')}
        />
      ),
    });
  }, [navigation]);
}
