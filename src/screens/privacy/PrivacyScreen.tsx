import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RadialBackdrop } from '@/components/ui/RadialBackdrop';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StateView } from '@/components/ui/StateView';
import { radii, spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';
import { PRIVACY_SECTIONS, type PrivacyTopic } from './privacySections';

/** Google prescribes this wording. */
const TRANSLATION_DISCLAIMER =
  'This service may contain translations powered by Google. Google disclaims all warranties related to the translations, express or implied, including any warranties of accuracy, reliability, and any implied warranties of merchantability, fitness for a particular purpose and noninfringement.';

function TopicRow({ topic, tone }: { topic: PrivacyTopic; tone: Tone }): ReactElement {
  return (
    <View accessible style={styles.topic}>
      <IconTile icon={topic.icon} tone={tone} />
      <View style={styles.topicTexts}>
        <AppText variant="bodyStrong">{topic.title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {topic.text}
        </AppText>
      </View>
    </View>
  );
}

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <ScreenScrollView>
        <Card style={styles.summary}>
          <RadialBackdrop variant="top" />
          <StateView
            icon={ShieldCheck}
            title="No account, no ads"
            detail="Cueline has no server of its own. A few features need other services, all listed here."
          />
        </Card>
        {PRIVACY_SECTIONS.map(({ title, tone, topics }) => (
          <Fragment key={title}>
            <SectionHeading title={title} />
            <RowGroup>
              {topics.map((topic) => (
                <TopicRow key={topic.title} topic={topic} tone={tone} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <AppText variant="detail" color="textSecondary" style={styles.footnote}>
          Like any website, these services also see your IP address.
        </AppText>
        <SectionHeading title="About translations" />
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {TRANSLATION_DISCLAIMER}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 0, borderRadius: radii.hero },
  topic: { flexDirection: 'row', gap: spacing.s, padding: spacing.m },
  topicTexts: { flex: 1, gap: 2 },
  footnote: { marginHorizontal: spacing.xxs },
});
