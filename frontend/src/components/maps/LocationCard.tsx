import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/AppContext';
import { useColors } from '../../hooks/useColors';
import type { MapMarker } from '../../services/deviceInterfaces';
import { IconTile } from '../basics/IconTile';
import { RowCard } from '../layouts/Card';
import { Section } from '../layouts/Section';
import { ListRow } from '../lists/ListRow';

const FEET_PER_METER = 3.28084;

function useMarkers({ inLat, inLng, locAccuracyM, outLat, outLng, outAccuracyM }: ClockEntry): MapMarker[] {
  const { t } = useTranslation();
  const colors = useColors();
  const markers: MapMarker[] = [];
  if (inLat !== null && inLng !== null) {
    markers.push({
      title: t('timeLog.clockedIn'),
      color: colors.clockIn,
      latitude: inLat,
      longitude: inLng,
      accuracyM: locAccuracyM,
    });
  }
  if (outLat !== null && outLng !== null) {
    markers.push({
      title: t('timeLog.clockedOut'),
      color: colors.clockOut,
      latitude: outLat,
      longitude: outLng,
      accuracyM: outAccuracyM,
    });
  }
  return markers;
}

/** Where an entry's taps were made: on a map where the device has one, and always as coordinates. */
export function LocationCard({ entry }: { entry: ClockEntry }): ReactElement {
  const { t } = useTranslation();
  const { PointMap } = useServices();
  const markers = useMarkers(entry);

  function describePosition({ latitude, longitude, accuracyM }: MapMarker): string {
    const position = `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
    return accuracyM === null
      ? position
      : `${position} · ${t('timeLog.accuracy', { feet: Math.round(accuracyM * FEET_PER_METER) })}`;
  }

  return (
    <Section title={t('timeLog.location')}>
      <RowCard>
        {PointMap && markers.length > 0 && <PointMap markers={markers} style={styles.map} />}
        {markers.map((marker) => (
          <ListRow
            key={marker.title}
            leading={<IconTile icon="map-marker-outline" />}
            title={marker.title}
            subtitle={describePosition(marker)}
          />
        ))}
        {markers.length === 0 && (
          <ListRow
            leading={<IconTile icon="map-marker-off-outline" tone="warning" />}
            title={t('timeLog.noLocationTitle')}
            subtitle={t('timeLog.noLocationMessage')}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
