import type { Reporter } from '@tracker/domain';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useReporterEmail } from './use-reporter-email.ts';

interface IssueReporterCardProps {
  issueId: string;
  reporter: Reporter;
  subject: string;
}

export function IssueReporterCard({ issueId, reporter, subject }: IssueReporterCardProps): ReactNode {
  const { id: reporterId, name, email } = reporter;
  const navigation = useAppNavigation();
  const emailReporter = useReporterEmail();

  function openComposer(): void {
    if (email) void emailReporter({ reporterId, issueIds: [issueId], recipient: email, subject });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={`Reporter, ${name}, ${email || 'No e-mail address'}`}
        onPress={() => navigation.navigate(email ? 'ReporterDetail' : 'ReporterEdit', { reporterId })}
        style={styles.reporter}
      >
        <Icon source={User} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{name}</AppText>
          {!email && (
            <AppText variant="caption" color="textSecondary">
              No e-mail address
            </AppText>
          )}
        </View>
      </Touchable>
      <Button
        label="E-mail reporter"
        icon={Mail}
        variant="plain"
        isDisabled={!email}
        onPress={openComposer}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 0, gap: 0 },
  reporter: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 16,
    paddingEnd: 4,
    paddingVertical: 12,
  },
  texts: { flexShrink: 1 },
  button: { paddingHorizontal: 16 },
});
