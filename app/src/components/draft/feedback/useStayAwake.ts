import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';
import { keepAwake, type Wakefulness } from './keepAwake';

export const useWakefulness = create((): Wakefulness => 'awake');

export function useStayAwake(isWanted: boolean): void {
  useFocusEffect(useCallback(() => (isWanted ? keepAwake(useWakefulness.setState) : undefined), [isWanted]));
}
