import type { Translations } from '../en';

export const legal: Translations['legal'] = {
  title: 'Avisos legales',
  summary:
    'Portolan no es un banco, bróker, asesor ni proveedor de pagos. Los servicios de dinero fiat los prestan socios externos.',
  notices: {
    provider: {
      title: 'Portolan no es un banco',
      text: 'Portolan no es un banco, bróker, asesor ni proveedor de pagos. Las cuentas, las transferencias y otros servicios de dinero fiat los prestan socios de infraestructura externos.',
    },
    digitalAssets: {
      title: 'Activos digitales',
      text: 'Los activos digitales son volátiles y puedes perder todo su valor. No son depósitos bancarios ni están asegurados.',
    },
    custody: {
      title: 'Tu billetera es tuya',
      text: 'Tus claves se quedan en tu teléfono y tú apruebas cada acción de la billetera. Portolan no puede restaurar una frase de recuperación perdida ni revertir un envío.',
    },
    vaults: {
      title: 'Rendimiento de las bóvedas',
      text: 'El rendimiento es variable y no está garantizado. Existen riesgos de contrato inteligente, de liquidez y de mercado, y las proyecciones son estimaciones.',
    },
    advice: {
      title: 'Sin asesoramiento',
      text: 'Nada en Portolan constituye asesoramiento financiero, legal ni fiscal.',
    },
    availability: {
      title: 'Disponibilidad',
      text: 'El acceso es solo por invitación y puede requerir verificar tu identidad. Las funciones, monedas, vías de pago y requisitos varían según el país, el estado de la cuenta y la disponibilidad.',
    },
  },
};
