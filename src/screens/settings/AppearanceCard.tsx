import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Tile } from '../../components/controls/Tile';
import { Card } from '../../components/layout/Card';
import { SwitchRow } from '../../components/layout/Row';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { assignColor, holderOf } from '../../core/settings';
import { useActions, useSetting } from '../../hooks/useAppStore';
import { ACCENTS, SWATCHES } from '../../theme/palette';
import { SPACE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import type { Status } from '../../types/model';
import { Swatch } from './Swatch';

const THEMES = [
  { mode: 'system', label: 'System', icon: 'contrast' },
  { mode: 'light', label: 'Light', icon: 'sunny' },
  { mode: 'dark', label: 'Dark', icon: 'moon' },
] as const;

function Choices({
  label,
  swatches,
  children,
}: PropsWithChildren<{ label: string; swatches?: boolean }>) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Caption>{label}</Caption>
      <View style={swatches ? styles.swatches : styles.tiles}>{children}</View>
    </View>
  );
}

export function AppearanceCard() {
  const { updateSettings } = useActions();
  const { dark } = useTheme();
  const themeMode = useSetting('themeMode');
  const accent = useSetting('accent');
  const statusColors = useSetting('statusColors');
  const haptics = useSetting('hapticsEnabled');
  const [editing, setEditing] = useState<Status>();

  return (
    <Card washed title="Appearance">
      <View role="group" aria-label="Theme" style={styles.tiles}>
        {THEMES.map(({ mode, label, icon }) => (
          <Tile
            key={mode}
            icon={icon}
            label={label}
            hue={mode === themeMode ? 'accent' : 'neutral'}
            height={62}
            selected={mode === themeMode}
            onPress={() => updateSettings({ themeMode: mode })}
          />
        ))}
      </View>
      <Choices label="Accent colour" swatches>
        {ACCENTS.map((preset) => (
          <Swatch
            key={preset.name}
            name={preset.name}
            color={dark ? preset.dark : preset.light}
            columns={6}
            selected={preset.light === accent}
            onPress={() => updateSettings({ accent: preset.light })}
          />
        ))}
      </Choices>
      <Choices label="Status colours">
        {STATUSES.map((status) => (
          <Tile
            key={status}
            filled
            icon={STATUS_INFO[status].icon}
            label={STATUS_INFO[status].label}
            spokenLabel={`${STATUS_INFO[status].label} colour`}
            hue={status}
            height={54}
            selected={status === editing}
            onPress={() => setEditing(status === editing ? undefined : status)}
          />
        ))}
      </Choices>
      {editing && (
        <Choices label={`Colour for ${STATUS_INFO[editing].label} (a taken one swaps)`} swatches>
          {Object.entries(SWATCHES).map(([name, color]) => {
            const holder = holderOf(statusColors, color);
            return (
              <Swatch
                key={name}
                name={name}
                color={color}
                columns={5}
                icon={holder && STATUS_INFO[holder].icon}
                selected={holder === editing}
                onPress={() =>
                  updateSettings({ statusColors: assignColor(statusColors, editing, color) })
                }
              />
            );
          })}
        </Choices>
      )}
      <SwitchRow
        icon="pulse"
        hue="coral"
        title="Haptics"
        caption="A light tap on each mark"
        value={haptics}
        onChange={(hapticsEnabled) => updateSettings({ hapticsEnabled })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  tiles: { flexDirection: 'row', gap: SPACE.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs, marginHorizontal: -6 },
});
