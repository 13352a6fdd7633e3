import type { Zone } from '@runclub/domain/paces';
import { useContext } from 'react';
import { type Scheme, SchemeContext } from '../../ui/theme';

const ZONE_COLORS: Record<Scheme, Record<Zone, string>> = {
  light: {
    easy: '#3F9A68',
    tempo: '#B98A12',
    threshold: '#DD6B1B',
    interval: '#C2410C',
    rep: '#9B1C46',
  },
  dark: {
    easy: '#4ACB80',
    tempo: '#F2D04B',
    threshold: '#FFAD4C',
    interval: '#FF8A4C',
    rep: '#FF6B93',
  },
};

export function useZoneColors(): Record<Zone, string> {
  return ZONE_COLORS[useContext(SchemeContext)];
}
