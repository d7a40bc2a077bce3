import { GowunBatang_700Bold } from '@expo-google-fonts/gowun-batang/700Bold';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import PretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import PretendardSemiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

export const FONT_FILES = {
  'GowunBatang-Bold': GowunBatang_700Bold,
  'Lora-SemiBold': Lora_600SemiBold,
  'Pretendard-Regular': PretendardRegular,
  'Pretendard-SemiBold': PretendardSemiBold,
};
