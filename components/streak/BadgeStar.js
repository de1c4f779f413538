import { BADGE_DAYS } from '../../constants/badges';
import Star from '../ornaments/Star';
import AppText from '../text/AppText';

export default function BadgeStar({ id, isEarned }) {
  return (
    <Star size={56} color={isEarned ? 'brand' : 'line'} isOutlined={!isEarned}>
      <AppText variant="bodyBold" color={isEarned ? 'onBrand' : 'muted'} allowFontScaling={false} aria-hidden>
        {BADGE_DAYS[id]}
      </AppText>
    </Star>
  );
}
