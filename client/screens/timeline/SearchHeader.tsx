import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import type { FilterProps } from '@/components/filters/types';
import { Input } from '@/components/forms/TextField';
import { HeaderBar } from '@/components/Header';
import { Fill } from '@/components/Layout';
import { useBackButton } from '@/hooks/useBackButton';

const MAX_SEARCH_LENGTH = 100;

export function SearchHeader({ filter, onChange }: FilterProps): ReactNode {
  const closeSearch = (): void => onChange({ ...filter, searchText: undefined });
  useBackButton(closeSearch, useIsFocused());
  return (
    <HeaderBar>
      <Fill>
        <Input
          aria-label="Search workouts"
          icon="search"
          placeholder="Notes, tags, venues"
          returnKeyType="search"
          autoCorrect={false}
          autoFocus={filter.searchText === ''}
          maxLength={MAX_SEARCH_LENGTH}
          defaultValue={filter.searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
        />
      </Fill>
      <IconButton icon="x" label="Close search" onPress={closeSearch} />
    </HeaderBar>
  );
}
