import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NotificationKind} from '@wfs/domain';
import type {PushEvent} from '../../types/push';
import {profileChanged} from '../auth/accountSlice';

/** The latest notification of a kind, and how many records those of its kind concern. */
export type Banner = PushEvent & {count: number};

/** Counting stops here. In a large import, one notification stands for many. */
export const MOST_COUNTED = 20;

interface BannersState {
  /** One of each kind at most. The first is the one to show. */
  waiting: (Banner & {targets: string[]})[];
  /** What the user tapped, until the app has gone there. */
  opened: Banner | null;
}

const initialState: BannersState = {waiting: [], opened: null};

export const bannersSlice = createSlice({
  name: 'banners',
  initialState,
  reducers: {
    notificationArrived({waiting}, {payload: event}: PayloadAction<PushEvent>) {
      const place = waiting.findIndex(({kind}) => kind === event.kind);
      const targets = [
        ...new Set(waiting[place]?.targets).add(event.target_id),
      ].slice(-MOST_COUNTED);
      waiting[place < 0 ? waiting.length : place] = {
        ...event,
        targets,
        count: targets.length,
      };
    },
    bannerDismissed(state, {payload}: PayloadAction<NotificationKind>) {
      state.waiting = state.waiting.filter(({kind}) => kind !== payload);
    },
    notificationOpened(state, {payload}: PayloadAction<Banner>) {
      state.opened = payload;
    },
    notificationFollowed(state) {
      state.opened = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(profileChanged, (state, {payload: {user, changed}}) => {
      // A banner may name a record or an amount that is now out of bounds.
      if (changed.some(permission => !user.permissions.includes(permission))) {
        state.waiting = [];
      }
    }),
});

export const {
  notificationArrived,
  bannerDismissed,
  notificationOpened,
  notificationFollowed,
} = bannersSlice.actions;

/** The app's own banner is the channels' notification tray: they report this as an opening. */
export const bannerTapped = createAction<Banner>('banners/tapped');
