import {useDispatch, useSelector, useStore} from 'react-redux';
import type {AppState, Dispatcher} from '../features/state';
import type {AppStore} from './startApp';

export const useDispatcher = useDispatch.withTypes<Dispatcher>();
export const useSelect = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
