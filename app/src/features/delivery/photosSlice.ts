import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A photo that the server does not have yet. A stored format: see docs/formats.md. */
export interface KeptPhoto {
  /** Names its file, and is its `client_id`. */
  id: string;
  order_id: string;
  order_number: string;
  /** Until Finish the driver may still retake or remove it, so it is not sent. */
  held: boolean;
}

interface PhotosState {
  kept: Record<string, KeptPhoto>;
  /** Orders whose photo was uploaded since the app started. */
  sentFor: string[];
}

const initialState: PhotosState = {kept: {}, sentFor: []};

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photosRestored(state, {payload}: PayloadAction<PhotosState['kept']>) {
      state.kept = {...payload, ...state.kept};
    },
    photoKept(state, {payload}: PayloadAction<KeptPhoto>) {
      state.kept[payload.id] = payload;
    },
    photosReleased(state, {payload: orderId}: PayloadAction<string>) {
      Object.values(state.kept)
        .filter(photo => photo.order_id === orderId)
        .forEach(photo => (photo.held = false));
    },
    photoSent(state, {payload}: PayloadAction<KeptPhoto>) {
      state.sentFor.push(payload.order_id);
    },
    photoDropped(state, {payload}: PayloadAction<KeptPhoto>) {
      delete state.kept[payload.id];
    },
  },
});

export const {
  photosRestored,
  photoKept,
  photosReleased,
  photoSent,
  photoDropped,
} = photosSlice.actions;
