import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactElement } from 'react';

import type { Schema } from '@/lib/api';
import { type Translate, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import {
  isPresent,
  type Participant,
  PersonRow,
  type PresenceState,
  SectionLabel,
  selectAbsentAttendees,
  selectIsHost,
  usePresenceStore,
} from '../presence';
import { ParticipantRow } from './participant-row';

interface PeopleListProps {
  header: ReactElement;
  /** The trailing buttons of a present or removed participant's row. */
  Actions: ComponentType<{ participant: Participant }>;
}

type Row =
  | { type: 'label'; id: string; label: string }
  | ({ type: 'present' | 'removed' } & Participant)
  | ({ type: 'absent' } & Schema<'Person'>);

function buildSection(id: string, label: string, rows: Row[]): Row[] {
  return rows.length === 0 ? [] : [{ type: 'label', id, label }, ...rows];
}

/** Lists the host, the viewer, then the others by name. A teacher also sees who is not here. */
function buildRows(state: PresenceState, t: Translate): Row[] {
  const getRank = ({ id }: Participant): number => [state.selfId, state.host.id].indexOf(id);
  const participants = [...state.participants].sort(
    (a, b) => getRank(b) - getRank(a) || a.displayName.localeCompare(b.displayName),
  );
  const presentRows = participants
    .filter(isPresent)
    .map((participant): Row => ({ type: 'present', ...participant }));
  const presentSection = buildSection('present', t(`people.present.${state.kind}`), presentRows);
  if (!selectIsHost(state) || state.kind !== 'lesson') return presentSection;

  const removedRows = participants
    .filter(({ presence }) => presence === 'removed')
    .map((participant): Row => ({ type: 'removed', ...participant }));
  const absentRows = selectAbsentAttendees(state).map((person): Row => ({
    type: 'absent',
    ...person,
  }));
  return [
    ...buildSection('removed', t('people.removed'), removedRows),
    ...presentSection,
    ...buildSection('absent', t('people.absent', { number: absentRows.length }), absentRows),
  ];
}

export function PeopleList({ header, Actions }: PeopleListProps): ReactElement {
  const t = useTranslation();
  const rows = buildRows(usePresenceStore(), t);

  function renderRow({ item }: { item: Row }): ReactElement {
    switch (item.type) {
      case 'label':
        return <SectionLabel label={item.label} />;
      case 'absent':
        return <PersonRow name={item.displayName} />;
      case 'removed':
        return (
          <PersonRow name={item.displayName}>
            <Actions participant={item} />
          </PersonRow>
        );
      case 'present':
        return (
          <ParticipantRow participant={item}>
            <Actions participant={item} />
          </ParticipantRow>
        );
    }
  }

  return (
    <BottomSheetFlatList
      data={rows}
      tabIndex={0}
      keyExtractor={(row: Row) => row.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      initialNumToRender={12}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
    />
  );
}
