import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CrewMemberRow } from '@/components/crew/crew-member-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { SearchField } from '@/components/ui/search-field';
import { SectionSkeleton } from '@/components/ui/section-skeleton';
import { SectionedRow } from '@/components/ui/sectioned-row';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import type { CrewMember } from '@/lib/api/generated/api.schemas';
import { filterCrew } from '@/lib/crew/crew-search';
import { groupByDepartment } from '@/lib/crew/departments';
import { joinDetails } from '@/lib/format/text';

interface CrewListProps {
  query: UseQueryResult<CrewMember[]>;
  /** Shown until the list has loaded. */
  memberCount: number;
  /** Must keep its identity between renders, because the rows are memoized. */
  onMemberPress?: (memberId: string) => void;
  /** Undefined if the viewer cannot invite. */
  onInvite?: () => void;
}

export function CrewList({ query, memberCount, onMemberPress, onInvite }: CrewListProps) {
  const { t } = useTranslation();
  const { trades } = useCatalog();
  const [searchText, setSearchText] = useState('');
  const members = query.data && filterCrew(query.data, trades, searchText);
  const departments = groupByDepartment(members ?? []);
  const getSectionTitle = ({ department_label: label }: CrewMember) =>
    joinDetails(label, String(departments.get(label)?.length));
  const isOwnerAlone = query.data?.length === 1 && searchText === '';

  return (
    <>
      <View className="flex-row gap-2 px-4 pt-3.5">
        <SearchField
          placeholder={t('crew.search', { count: query.data?.length ?? memberCount })}
          value={searchText}
          onChangeText={setSearchText}
        />
        {onInvite && (
          <Button isCompact icon="link-outline" label={t('crew.inviteLink')} onPress={onInvite} />
        )}
      </View>
      <QueryList
        query={query}
        items={members}
        renderItem={(member, index, items) => (
          <SectionedRow items={items} index={index} getSectionTitle={getSectionTitle}>
            <CrewMemberRow member={member} onPress={onMemberPress} />
          </SectionedRow>
        )}
        skeleton={<SectionSkeleton rowCount={6} leadingClassName="size-11 rounded-full" />}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('crew.noMatch.title')}
            message={t('crew.noMatch.message')}
            action={{ label: t('crew.noMatch.action'), onPress: () => setSearchText('') }}
          />
        }
        footer={
          isOwnerAlone && onInvite ? (
            <EmptyState
              icon="people-outline"
              title={t('crew.empty.title')}
              message={t('crew.empty.message')}
              action={{ label: t('crew.empty.action'), onPress: onInvite }}
            />
          ) : undefined
        }
      />
    </>
  );
}
