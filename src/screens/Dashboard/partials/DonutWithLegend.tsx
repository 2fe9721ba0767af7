import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Money} from '@components/atoms/Money';
import {Donut, type DonutSlice} from '@components/molecules/Donut';
import {LegendItem} from '@components/molecules/LegendItem';
import {styles} from '../styles';

export interface LabeledSlice extends DonutSlice {
  label: string;
  amountMinor: number;
}

interface DonutWithLegendProps {
  label: string;
  slices: readonly LabeledSlice[];
  currency: string;
  /** Shown in the centre of the donut. */
  children?: ReactNode;
}

export function DonutWithLegend({
  currency,
  ...donutProps
}: DonutWithLegendProps): ReactElement {
  return (
    <View style={styles.donutRow}>
      <Donut {...donutProps} />
      <View role="list" style={styles.legend}>
        {donutProps.slices.map(({color, label, amountMinor}) => (
          <LegendItem key={color} color={color} label={label}>
            <Money
              amountMinor={amountMinor}
              currency={currency}
              color={amountMinor < 0 ? 'alarm' : 'text'}
            />
          </LegendItem>
        ))}
      </View>
    </View>
  );
}
