import dayjs from 'dayjs';

export const dayText = (moment) => dayjs(moment).format('D MMM YYYY');

export const dayAndTimeText = (moment) => dayjs(moment).format('D MMM YYYY, HH:mm');
