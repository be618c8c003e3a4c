import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch, AppState } from '@/store/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppState = useSelector.withTypes<AppState>();
