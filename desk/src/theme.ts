import {createTheme} from '@mui/material';

// The values of LOOK.md.
export const colours = {
  ink: '#1A1A2E',
  brand: '#FF7B00',
  accent: '#534AB7',
  menu: '#111111',
  charcoal: '#2D2D2D',
  white: '#FFFFFF',
  tint: '#F5F5F7',
  outline: '#767680',
  danger: '#D31010',
} as const;

export const tones = {
  amber: {color: '#92400E', background: '#FEF3C7'},
  indigo: {color: colours.accent, background: '#F1F0F9'},
  blue: {color: '#185FA5', background: '#E3ECFF'},
  green: {color: '#0F6E56', background: '#E4F3EE'},
  orange: {color: '#9A3412', background: '#FFE9D4'},
  red: {color: '#991B1B', background: '#FEE2E2'},
  grey: {color: '#4F4F4F', background: '#E8E8E8'},
} as const;

export type Tone = keyof typeof tones;

export const theme = createTheme({
  palette: {
    primary: {main: colours.accent},
    secondary: {main: colours.brand, contrastText: colours.ink},
    error: {main: colours.danger},
    success: {main: tones.green.color},
    text: {
      primary: colours.ink,
      secondary: tones.grey.color,
      disabled: tones.grey.color,
    },
    background: {default: '#F0F2F6'},
    divider: '#E5E7EB',
  },
  shape: {borderRadius: 10},
  sidebar: {width: 210, closedWidth: 52},
  typography: {
    fontFamily: 'Poppins, system-ui, sans-serif',
    fontWeightBold: 600,
    h1: {fontSize: '1.5625rem', fontWeight: 600},
    h2: {
      fontSize: '0.75rem',
      fontWeight: 600,
      letterSpacing: 0.5,
      textTransform: 'uppercase',
    },
    body1: {fontSize: '0.875rem'},
    button: {textTransform: 'none'},
  },
  components: {
    // Keeps a focused field clear of the top bar and the Save bar.
    MuiCssBaseline: {
      styleOverrides: {html: {scrollPaddingBlock: '96px 160px'}},
    },
    MuiAppBar: {defaultProps: {elevation: 0}},
    MuiButton: {
      defaultProps: {disableElevation: true},
      styleOverrides: {root: {flexShrink: 0}},
    },
    MuiCard: {
      defaultProps: {variant: 'outlined'},
      styleOverrides: {root: {borderRadius: 12}},
    },
    MuiTextField: {
      defaultProps: {variant: 'outlined', size: 'small', fullWidth: true},
    },
    MuiOutlinedInput: {
      styleOverrides: {
        root: {
          background: colours.white,
          '&.Mui-disabled': {background: colours.tint},
        },
        notchedOutline: {borderColor: colours.outline},
      },
    },
    MuiTableCell: {
      styleOverrides: {
        // Only a word wider than the widest column breaks, so never an amount.
        root: {paddingBlock: 10, maxWidth: 280, overflowWrap: 'break-word'},
        head: {whiteSpace: 'nowrap'},
      },
    },
    RaDataTable: {
      styleOverrides: {
        root: {'& .RaDataTable-headerCell': {background: colours.tint}},
      },
    },
    RaSidebar: {
      styleOverrides: {
        root: {
          '& .RaSidebar-fixed, &.MuiDrawer-root .MuiPaper-root': {
            background: colours.menu,
          },
        },
      },
    },
    RaMenuItemLink: {
      styleOverrides: {
        root: {
          color: colours.white,
          paddingBlock: 11,
          '& .RaMenuItemLink-icon': {color: 'inherit'},
          '&:hover, &.Mui-focusVisible': {background: colours.charcoal},
          '&.RaMenuItemLink-active': {color: colours.brand},
        },
      },
    },
    RaNotification: {
      defaultProps: {anchorOrigin: {vertical: 'top', horizontal: 'center'}},
    },
    MuiSnackbarContent: {
      styleOverrides: {
        root: {
          '&&&': {
            color: colours.ink,
            background: colours.white,
            borderLeft: `5px solid ${tones.green.color}`,
          },
        },
      },
    },
  },
});
