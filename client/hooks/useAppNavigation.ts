import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from '@/types/navigation';
import type { WorkoutFilter } from '@/types/workout';

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}

export function useOpenTimeline(): (filter: WorkoutFilter) => void {
  const navigation = useAppNavigation();
  return (filter) =>
    navigation.navigate('Tabs', { screen: 'Timeline', params: { filter } }, { pop: true });
}
