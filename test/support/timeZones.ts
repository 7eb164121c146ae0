/** Clock changes in both hemispheres, one at midnight, and a half-hour offset. */
export const TIME_ZONES = ['America/New_York', 'Pacific/Auckland', 'America/Santiago', 'Asia/Kolkata'];
