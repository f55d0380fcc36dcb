import { observeTextConflicts } from '@tracker/client';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Icon } from '../../ui/icon.tsx';
import { CARD_RADIUS, getTint, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

interface TextConflictNoticeProps {
  recordId: string;
  /** The comparison then replaces the editor, whose form would otherwise keep the text from before the choice. */
  isInEditor?: boolean;
}

/** Leads to the record's unresolved text conflict. Renders nothing without one. */
export function TextConflictNotice({ recordId, isInEditor }: TextConflictNoticeProps): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  const [detail] = useLiveQuery(observeTextConflicts, recordId, 1) ?? [];
  if (!detail) return null;

  const parameters = { conflictId: detail.conflict.id };
  return (
    <Touchable
      label="Edited on two devices, Compare both texts"
      style={[styles.notice, { backgroundColor: getTint(colors.amber) }]}
      onPress={() =>
        isInEditor ? navigation.replace('TextConflict', parameters) : navigation.navigate('TextConflict', parameters)
      }
    >
      <Icon source={GitCompareArrows} color="amber" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">Edited on two devices</AppText>
        <AppText variant="caption">Compare both texts</AppText>
      </View>
      <Icon source={ChevronRight} color="amber" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
  },
  texts: { flex: 1 },
});
