import {
  createAction,
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {NamedStockItem, Product} from '@wfs/domain';
import {editProducts, withProducts, type Chunk} from './chunks';

export interface CatalogueSync {
  /** Where `GET /products/changes` goes on. */
  cursor?: string;
  /** When the copy was last known to match the server. Unset while products are missing. */
  updatedAt?: number;
}

export interface Catalogue {
  chunks: Chunk[];
  sync: CatalogueSync;
}

interface CatalogueState extends Catalogue {
  /** False until the phone's storage has been read, which the app's start does not wait for. */
  restored: boolean;
}

interface LevelMove extends Pick<NamedStockItem, 'product_id' | 'variant_id'> {
  from: number;
  to: number;
}

const initialState: CatalogueState = {chunks: [], sync: {}, restored: false};

const hasCost = (product: Product): boolean => 'purchase_price' in product;

/** Works past Immer, which would otherwise wrap and then freeze every product. */
function changeChunks(
  state: Draft<CatalogueState>,
  change: (chunks: Chunk[]) => Chunk[],
): void {
  const chunks = change(original(state)!.chunks);
  chunks.forEach(Object.freeze);
  state.chunks = chunks as Draft<Chunk[]>;
}

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueRestored(state, {payload}: PayloadAction<Catalogue>) {
      changeChunks(state, () => payload.chunks);
      state.sync = payload.sync;
      state.restored = true;
    },
    productsReceived(state, {payload}: PayloadAction<Product[]>) {
      if (payload.length > 0) {
        changeChunks(state, chunks => withProducts(chunks, payload));
      }
    },
    productsDropped(state, {payload}: PayloadAction<string[]>) {
      const ids = new Set(payload);
      changeChunks(state, chunks =>
        editProducts(
          chunks,
          ({id}) => ids.has(id),
          () => null,
        ),
      );
    },
    syncMoved(state, {payload}: PayloadAction<CatalogueSync>) {
      Object.assign(state.sync, payload);
    },
    /** What the answer to a count told. It may be an old answer, so any other level stays. */
    levelMoved(
      state,
      {payload: {product_id, variant_id, from, to}}: PayloadAction<LevelMove>,
    ) {
      changeChunks(state, chunks =>
        editProducts(
          chunks,
          product =>
            product.id === product_id &&
            (product.variants.find(({id}) => id === variant_id) ?? product)
              .stock === from,
          product => ({
            ...product,
            stock: product.stock + to - from,
            variants: product.variants.map(variant =>
              variant.id === variant_id ? {...variant, stock: to} : variant,
            ),
          }),
        ),
      );
    },
    costsForgotten(state) {
      if (original(state)!.chunks.some(chunk => chunk.some(hasCost))) {
        changeChunks(state, chunks =>
          editProducts(chunks, hasCost, product => {
            const plain = {...product};
            delete plain.purchase_price;
            return plain;
          }),
        );
        delete state.sync.cursor;
      }
    },
    catalogueForgotten: state => ({...initialState, restored: state.restored}),
  },
});

export const {
  catalogueRestored,
  productsReceived,
  productsDropped,
  syncMoved,
  levelMoved,
  costsForgotten,
  catalogueForgotten,
} = catalogueSlice.actions;

/** A screen shows stock. The socket does not report it, so the server is asked. */
export const stockWanted = createAction('catalogue/stockWanted');
