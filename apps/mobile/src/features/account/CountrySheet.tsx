import type { Country, Page } from '@convoy/contract';
import { t } from '@convoy/words';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, Input, layout, QueryView, Row, Sheet } from '@/ui';

interface Props {
  countries: UseQueryResult<Page<Country>, unknown>;
  isOpen: boolean;
  onChoose: (code: string) => void;
  onClose: () => void;
}

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

export function CountrySheet({ countries, isOpen, onChoose, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const matches = ({ name, code }: Country): boolean =>
    plain(name).includes(plain(search)) || plain(code) === plain(search);
  return (
    <Sheet title={t('Country')} body="list" isOpen={isOpen} onClose={onClose}>
      <View style={layout.padded}>
        <Input
          label={t('Search countries')}
          isLabelHidden
          placeholder={t('Search')}
          icon="magnify"
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <QueryView query={countries}>
        {({ items }) => (
          <FlashList
            data={items.filter(matches)}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <Row title={item.name} trailing={null} onPress={() => onChoose(item.code)} />
            )}
            ListEmptyComponent={<EmptyState icon="earth-off" title={t('No country by that name')} />}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
