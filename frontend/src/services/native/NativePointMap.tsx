import { Fragment, type ReactElement } from 'react';
import MapView, { Circle, Marker, type Region } from 'react-native-maps';
import type { MapMarker, PointMapProps } from '../deviceInterfaces';

/** About 450 m of latitude, which shows the streets around a single marker. */
const MINIMUM_SPAN_DEGREES = 0.004;
const PADDING_FACTOR = 2;

function getAxisRange(degrees: number[]): [center: number, span: number] {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  return [(minimum + maximum) / 2, Math.max((maximum - minimum) * PADDING_FACTOR, MINIMUM_SPAN_DEGREES)];
}

function getBoundingRegion(markers: MapMarker[]): Region {
  const [latitude, latitudeDelta] = getAxisRange(markers.map((marker) => marker.latitude));
  const [longitude, longitudeDelta] = getAxisRange(markers.map((marker) => marker.longitude));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Panning is disabled so that a drag scrolls the surrounding screen. */
export function NativePointMap({ markers, style }: PointMapProps): ReactElement {
  return (
    <MapView
      style={style}
      region={getBoundingRegion(markers)}
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(({ title, color, accuracyM, latitude, longitude }, index) => (
        <Fragment key={index}>
          <Marker coordinate={{ latitude, longitude }} title={title} pinColor={color} />
          {accuracyM !== null && <Circle center={{ latitude, longitude }} radius={accuracyM} strokeColor={color} />}
        </Fragment>
      ))}
    </MapView>
  );
}
