import 'leaflet/dist/leaflet.css';

import type { LeafletMouseEvent } from 'leaflet';
import {
  type CSSProperties,
  type ReactElement,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/theme';

import type { Camera, MapCanvasProps } from '../canvas/types';
import { MapSettingsContext } from '../settings';
import { cameraOf } from './camera.web';
import { Ground } from './Ground.web';
import { MapFoot } from './MapFoot';
import { Marks } from './Marks.web';
import { useLeaflet } from './useLeaflet.web';

const OUTLINES_CREDIT = 'Map: Natural Earth';

// Leaflet keeps classes of its own on its element, which a View would write over.
const HOLDER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: 'none',
  outlineOffset: -2,
};

export function LeafletMap({
  frame,
  onPressMap,
  onZoom,
  children,
  ref,
  ...marks
}: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const { tilesUrl, tilesCredit } = useContext(MapSettingsContext);
  const holder = useRef<HTMLDivElement>(null);
  const viewport = useLeaflet(holder, frame, Boolean(tilesUrl));
  const map = viewport?.map;

  useImperativeHandle<Camera | null, Camera | null>(ref, () => (map ? cameraOf(map) : null), [map]);

  useEffect(() => {
    const press = ({ latlng }: LeafletMouseEvent): void => onPressMap?.(latlng);
    map?.on('click', press);
    return () => void map?.off('click', press);
  }, [map, onPressMap]);

  useEffect(() => {
    if (viewport) onZoom?.(Math.floor(viewport.zoom));
  }, [viewport, onZoom]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.sea]}>
      <div ref={holder} role="group" aria-label="Map" inert={marks.still} style={HOLDER} />
      {viewport && (
        <>
          <Ground viewport={viewport} ringed={marks.chosen?.place} />
          <Marks viewport={viewport} hasSights={Boolean(onPressMap)} {...marks} />
          <MapFoot
            metresPerPoint={viewport.metresPerPoint}
            credit={(tilesUrl && tilesCredit) || OUTLINES_CREDIT}
          />
          {children}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({ sea: { backgroundColor: palette.deepWell } }));
