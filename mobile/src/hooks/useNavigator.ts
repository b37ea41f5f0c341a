import { useNavigation } from '@react-navigation/native';
import type { Navigator } from '../navigation/params';

export const useNavigator = () => useNavigation<Navigator>();
