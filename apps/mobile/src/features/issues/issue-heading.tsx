import type { IssueDetail } from '@tracker/client';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeature } from '../../data/settings-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { CHIP_RADIUS, TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { getKindIcon, PRIORITY_STYLES } from './issue-styles.ts';

export function IssueHeading({ issue, project, kind, version, affectedVersion }: IssueDetail): ReactNode {
  const navigation = useAppNavigation();
  const labels = useFeature('labels') ? issue.labels : [];
  return (
    <View style={styles.heading}>
      <View style={styles.reference}>
        {project && (
          <Touchable
            label={`Project, ${project.name}`}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
            style={styles.link}
          >
            <AppText variant="captionStrong" color="accent" numberOfLines={1}>
              {project.name}
            </AppText>
          </Touchable>
        )}
        <AppText variant="caption" color="textSecondary" style={styles.number}>
          #{issue.number}
        </AppText>
      </View>
      <AppText role="heading" variant="title" selectable>
        {issue.title}
      </AppText>
      <View style={styles.chips}>
        <ChipGroup>
          {kind && <Chip label={kind.name} icon={getKindIcon(kind.id)} />}
          <Chip {...PRIORITY_STYLES[issue.priority]} />
          {version && (
            <Touchable
              label={`Version, ${version.label}`}
              onPress={() => navigation.navigate('VersionDetail', { versionId: version.id })}
              style={styles.link}
            >
              <Chip label={version.label} color="accent" icon={Tag} isMonospace />
            </Touchable>
          )}
        </ChipGroup>
      </View>
      {(affectedVersion !== null || labels.length > 0) && (
        <View style={styles.triageChips}>
          <ChipGroup>
            {affectedVersion && <Chip label={`Found in ${affectedVersion.label}`} color="amber" icon={Tag} />}
            {labels.map((label) => (
              <Chip key={label} label={label} color="teal" icon={Bookmark} />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, so they already supply most of the spacing.
  heading: { marginTop: -8, marginBottom: -8 },
  reference: { flexDirection: 'row', alignItems: 'center', gap: 4, marginBottom: -12, zIndex: 1 },
  link: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: CHIP_RADIUS,
  },
  number: { flexShrink: 0, paddingVertical: 12 },
  triageChips: { marginTop: -4, marginBottom: 12 },
  chips: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
