import { LinearGradient } from 'expo-linear-gradient';
import styled from 'styled-components/native';
import { BRAND_COLORS } from '@/constants/theme';

export const RecapBackground = styled(LinearGradient).attrs({
  colors: [BRAND_COLORS.green, BRAND_COLORS.deepGreen] as const,
})``;
