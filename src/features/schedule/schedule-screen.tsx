import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { SectionList, View } from 'react-native';

import { Banner } from '@/components/banner';
import { FAB_CLEARANCE } from '@/components/fab';
import { OfflineBanner } from '@/components/offline-banner';
import { useBottomPadding } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { usePullToRefresh } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useIsOnline } from '@/lib/network';
import { useCurrentUser } from '@/lib/session';
import { sizes } from '@/lib/theme';
import { toDateKey, useServerNowMs } from '@/lib/time';

import {
  type AgendaSection,
  buildAgenda,
  findLeadingEntry,
  getWeekStart,
  startsSoon,
} from './agenda';
import { CreateButton } from './create-button';
import { DayHeader, DayNavigator } from './day-header';
import { EntryCard } from './entry-card';
import { LeadingCard } from './leading-card';
import { ManageSheet } from './manage-sheet';
import { getPhase, isHostedBy, type ScheduleEntry } from './schedule-entry';
import { SchedulePlaceholder } from './schedule-placeholder';
import { selectDay, useSelectedDay } from './selected-day';
import { useSchedule } from './use-schedule';
import { WeekStrip } from './week-strip';

/** Schedule stays mounted under a call, so its clock ticks slowly. */
const CLOCK_INTERVAL_MS = 5000;

export function ScheduleScreen(): ReactNode {
  const t = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const nowMs = useServerNowMs(CLOCK_INTERVAL_MS);
  const todayKey = toDateKey(nowMs);
  const selectedKey = useSelectedDay(nowMs);
  const { data, error, refetch } = useSchedule(getWeekStart(selectedKey));
  const pullToRefresh = usePullToRefresh(refetch);
  const isStaff = user.role !== 'student';
  const paddingBottom = useBottomPadding(isStaff ? FAB_CLEARANCE : sizes.gutter);
  const [managed, setManaged] = useState({ entryId: '', isOpen: false });
  const openManageSheet = useCallback(
    (entryId: string) => setManaged({ entryId, isOpen: true }),
    [],
  );

  useEffect(() => () => selectDay(undefined), []);

  const entries = data ?? [];
  const sections = buildAgenda(entries, selectedKey, nowMs);
  const isEmpty = sections.every((section) => section.data.length === 0);
  const leadingEntry = findLeadingEntry(entries, nowMs);
  const managedEntry = entries.find((entry) => entry.id === managed.entryId);
  const busyKeys = new Set(
    entries
      .filter(({ status }) => status !== 'cancelled')
      .map((entry) => toDateKey(entry.startsAt)),
  );

  function renderEntry({ item: entry }: { item: ScheduleEntry }): ReactElement {
    const props = {
      entry,
      phase: getPhase(entry, nowMs),
      isHost: isHostedBy(entry, user.id),
      onManage: openManageSheet,
    };
    if (entry === leadingEntry) return <LeadingCard {...props} nowMs={nowMs} />;
    return <EntryCard {...props} isSoon={startsSoon(entry, nowMs)} />;
  }

  function renderSectionHeader({ section }: { section: AgendaSection }): ReactElement | null {
    if (section.key === 'earlier') return <SectionHeader title={t('schedule.earlierToday')} />;
    if (section.key !== selectedKey) return <DayHeader dateKey={section.key} />;
    if (section.data.length > 0) return null;
    return (
      <Text color="secondary" className="pb-2">
        {t(sections[1]?.key === 'earlier' ? 'schedule.finishedDay' : 'schedule.emptyDay')}
      </Text>
    );
  }

  return (
    <View className="flex-1">
      <SectionList<ScheduleEntry, AgendaSection>
        sections={isEmpty ? [] : sections}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: sizes.gutter, paddingBottom }}
        {...pullToRefresh}
        ListHeaderComponent={
          <View className="pt-3">
            {data && <OfflineBanner message={t('schedule.offline')} className="mb-3" />}
            {data && error && isOnline && (
              <Banner icon="sync-outline" message={t('schedule.stale')} className="mb-3" />
            )}
            <WeekStrip selectedKey={selectedKey} todayKey={todayKey} busyKeys={busyKeys} />
            <DayNavigator selectedKey={selectedKey} todayKey={todayKey} />
          </View>
        }
        ListEmptyComponent={
          <SchedulePlaceholder isLoaded={data !== undefined} error={error} onRetry={refetch} />
        }
      />
      {isStaff && <CreateButton canCreateLesson={user.role === 'teacher'} />}
      {managedEntry && (
        <ManageSheet
          entry={managedEntry}
          phase={getPhase(managedEntry, nowMs)}
          isOpen={managed.isOpen}
          onClose={() => setManaged({ ...managed, isOpen: false })}
        />
      )}
    </View>
  );
}
