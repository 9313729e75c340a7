import type { LocationAccess } from './types';

export function hasPreciseLocation(access: LocationAccess): boolean {
  return access === 'foreground' || access === 'always';
}
