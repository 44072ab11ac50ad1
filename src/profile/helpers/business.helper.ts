import { LIMITS } from '@/constants/limits';
import { typedText } from '@/helpers/text.helper';
import { profileSchema, type Profile } from '@/storage';

export const businessSchema = profileSchema.extend({
  name: typedText(LIMITS.name).min(1, 'Enter your business name.'),
  phone: typedText(LIMITS.label).regex(
    /^$|\p{Nd}/u,
    'Enter a number like (555) 010-0142, or leave it empty.'
  ),
  email: typedText(LIMITS.name).regex(
    /^$|^[^\s@]+@[^\s@,]+\.[^\s@,]+$/,
    'Enter an email like hi@example.com, or leave it empty.'
  ),
  policyNo: typedText(LIMITS.label),
  taxId: typedText(LIMITS.label),
});

export const BLANK_PROFILE: Profile = {
  name: '',
  phone: '',
  email: '',
  policyNo: '',
  taxId: '',
  logo: null,
  signature: null,
};
