import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { isSameVenue, venueKey, venueLabel } from '@/data/map/venues';
import { brand, usePalette } from '@/theme';

import { BadgeFace } from '../BadgeFace';
import { mended, toLatLng, toPlace, toRegion, zoomed, zoomOf } from './regions';
import type { MapCanvasProps } from './types';

const MOVE_TIME = 250;
const MIDDLE = { x: 0.5, y: 0.5 };

/** The phone's own map: Apple's on iOS, and Google's on Android. */
export function MapCanvas({
  frame,
  pins,
  chosen,
  badges,
  still,
  onZoom,
  onPressPin,
  onPressMap,
  children,
  ref,
}: MapCanvasProps): ReactElement {
  const map = useRef<MapView>(null);
  const [region, setRegion] = useState(() => toRegion(frame));
  const scheme = usePalette().isDark ? 'dark' : 'light';

  const zoom = zoomOf(region, useWindowDimensions().width);

  useEffect(() => onZoom?.(zoom), [zoom, onZoom]);

  useImperativeHandle(ref, () => {
    const moveTo = (next: Region): void => map.current?.animateToRegion(next, MOVE_TIME);
    return {
      centre: () => toPlace(region),
      panTo: (place) => moveTo({ ...region, ...toLatLng(place) }),
      show: (next) => moveTo(toRegion(next)),
      zoomBy: (steps) => moveTo(zoomed(region, steps)),
    };
  }, [region]);

  return (
    <>
      <View aria-hidden={still} style={[StyleSheet.absoluteFill, still && styles.still]}>
        <MapView
          // Android reads the scheme only as it creates the map.
          key={scheme}
          ref={map}
          accessibilityLabel="Map"
          style={StyleSheet.absoluteFill}
          initialRegion={region}
          userInterfaceStyle={scheme}
          showsScale
          pitchEnabled={false}
          rotateEnabled={false}
          moveOnMarkerPress={false}
          // Android's toolbar offers directions.
          toolbarEnabled={false}
          onRegionChangeComplete={(next) => setRegion(mended(next))}
          onPress={({ nativeEvent }) => {
            // A pin's press can bubble up to the map.
            if (nativeEvent.action !== 'marker-press')
              onPressMap?.(toPlace(nativeEvent.coordinate));
          }}
          // On Android a tap on a named place, such as a stadium, comes only here.
          onPoiClick={({ nativeEvent }) => onPressMap?.(toPlace(nativeEvent.coordinate))}
        >
          {pins.map((venue) => {
            const isChosen = isSameVenue(venue, chosen);
            return (
              <Marker
                key={venueKey(venue)}
                coordinate={toLatLng(venue.place)}
                title={venueLabel(venue)}
                accessibilityLabel={venueLabel(venue)}
                titleVisibility={isChosen ? 'visible' : 'adaptive'}
                pinColor={isChosen ? brand.lime : brand.navy}
                zIndex={isChosen ? 1 : 0}
                onPress={() => onPressPin?.(venue)}
              />
            );
          })}
          {badges?.map(({ key, place, kind, text, label, onPress }) => (
            <Marker
              key={key}
              coordinate={toLatLng(place)}
              anchor={MIDDLE}
              accessibilityLabel={label}
              onPress={onPress}
            >
              <BadgeFace kind={kind} text={text} />
            </Marker>
          ))}
        </MapView>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
