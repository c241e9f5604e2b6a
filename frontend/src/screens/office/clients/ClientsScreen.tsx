import type { Client } from '@finish-tally/core/schemas/client';
import { deburr } from 'es-toolkit/string';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/basics/Avatar';
import { Screen } from '../../../components/layouts/Screen';
import { ListRow } from '../../../components/lists/ListRow';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PersonCell } from '../../../components/lists/PersonCell';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { SearchBar } from '../../../components/lists/SearchBar';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useClients } from '../../../hooks/useOptions';

function filterClients(clients: Client[], search: string): Client[] {
  const words = deburr(search).toLowerCase().split(/\s+/);
  return clients.filter(({ name, email, phone, address }) => {
    const text = deburr([name, email, phone, phone?.replace(/\D/g, ''), address].join(' ')).toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const query = useClients();
  const hasClients = Boolean(query.data?.items.length);

  return (
    <Screen
      title={t('sections.clients')}
      action={{ label: t('clients.new'), icon: 'plus', onPress: () => navigation.navigate('NewClient') }}
    >
      <ResponsiveList
        query={{ ...query, data: query.data && { items: filterClients(query.data.items, search) } }}
        header={
          hasClients && (
            <ListToolbar searchBar={<SearchBar label={t('clients.search')} value={search} onChange={setSearch} />} />
          )
        }
        renderItem={({ name, email, phone }, onPress) => (
          <ListRow leading={<Avatar name={name} />} title={name} subtitle={phone ?? email} onPress={onPress} />
        )}
        columns={[
          { title: t('common.name'), flex: 1.6, renderCell: ({ name }) => <PersonCell name={name} /> },
          { title: t('common.email'), flex: 1.7, renderCell: ({ email }) => email ?? '—' },
          { title: t('common.phone'), renderCell: ({ phone }) => phone ?? '—' },
          { title: t('common.address'), flex: 1.7, renderCell: ({ address }) => address ?? '—' },
        ]}
        onPressItem={({ id }) => navigation.navigate('EditClient', { clientId: id })}
        isFiltered={hasClients}
        emptyState={{
          icon: 'card-account-details-outline',
          title: t('clients.emptyTitle'),
          message: t('clients.emptyMessage'),
        }}
      />
    </Screen>
  );
}
