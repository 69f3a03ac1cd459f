import { StyleSheet, View } from 'react-native';
import { expo } from '../../../app.json';
import { Caption } from '../../components/basics/Caption';
import { Emblem } from '../../components/basics/Emblem';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { SPACE } from '../../theme/scales';
import { ModalScreen } from '../shared/ModalScreen';

export function AboutScreen() {
  return (
    <ModalScreen title="About">
      <Card washed style={styles.hero}>
        <Emblem size={150} />
        <View>
          <Text variant="display" centered>
            {expo.name}
          </Text>
          <Text tone="muted" centered>{`Version ${expo.version}`}</Text>
        </View>
      </Card>
      {/* Nothing here is a control, so the card takes focus to let a keyboard scroll. */}
      <Card title="What is stored where" tabIndex={0}>
        <Row
          icon="phone-portrait"
          hue="accent"
          title="Days and settings"
          caption="Only in the app on this phone, outside its cloud backup. So is the safety copy that guards them."
        />
        <Row
          icon="folder"
          hue="amber"
          title="Exports and reports"
          caption="In the app’s own folders, until you share them. An iPhone’s own backup can include exports."
        />
        <Row
          icon="sync"
          hue="WFH"
          title="Automatic backup"
          caption="Off until you turn it on. Then on Android it goes to your folder, and on an iPhone into Files and the phone’s own backup."
        />
        <Row
          icon="cloud-offline"
          hue="sky"
          title="Nothing else"
          caption="No account, no tracking and no network connection."
        />
      </Card>
      <Caption centered>
        Set in Inter (SIL Open Font License), with Ionicons (MIT License). Public holidays are
        adapted from date-holidays by commenthol and contributors (CC BY-SA 4.0).
      </Caption>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: SPACE.xl, gap: SPACE.xl },
});
