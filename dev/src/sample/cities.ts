function city(lat: number, lng: number, fr: string, ar: string, en = fr) {
  return {lat, lng, names: {fr, ar, en}};
}

export const cities = {
  agadir: city(30.4278, -9.5981, 'Agadir', 'أكادير'),
  alHoceima: city(35.2446, -3.9321, 'Al Hoceïma', 'الحسيمة', 'Al Hoceima'),
  beniMellal: city(32.3373, -6.3498, 'Béni Mellal', 'بني ملال', 'Beni Mellal'),
  casablanca: city(33.5731, -7.5898, 'Casablanca', 'الدار البيضاء'),
  chefchaouen: city(35.1688, -5.2636, 'Chefchaouen', 'شفشاون'),
  elJadida: city(33.2316, -8.5007, 'El Jadida', 'الجديدة'),
  errachidia: city(31.9314, -4.4244, 'Errachidia', 'الرشيدية'),
  essaouira: city(31.5085, -9.7595, 'Essaouira', 'الصويرة'),
  fes: city(34.0181, -5.0078, 'Fès', 'فاس', 'Fez'),
  ifrane: city(33.5228, -5.1106, 'Ifrane', 'إفران'),
  kenitra: city(34.261, -6.5802, 'Kénitra', 'القنيطرة', 'Kenitra'),
  khouribga: city(32.8811, -6.9063, 'Khouribga', 'خريبكة'),
  marrakech: city(31.6295, -7.9811, 'Marrakech', 'مراكش', 'Marrakesh'),
  meknes: city(33.8935, -5.5473, 'Meknès', 'مكناس', 'Meknes'),
  mohammedia: city(33.6861, -7.3829, 'Mohammédia', 'المحمدية', 'Mohammedia'),
  nador: city(35.1681, -2.9335, 'Nador', 'الناظور'),
  ouarzazate: city(30.9335, -6.937, 'Ouarzazate', 'ورزازات'),
  oujda: city(34.6814, -1.9086, 'Oujda', 'وجدة'),
  rabat: city(34.0132, -6.8326, 'Rabat', 'الرباط'),
  safi: city(32.2994, -9.2372, 'Safi', 'آسفي'),
  sale: city(34.0531, -6.7985, 'Salé', 'سلا'),
  settat: city(33.001, -7.6166, 'Settat', 'سطات'),
  tanger: city(35.7595, -5.834, 'Tanger', 'طنجة', 'Tangier'),
  temara: city(33.9287, -6.9066, 'Témara', 'تمارة', 'Temara'),
  tetouan: city(35.5785, -5.3684, 'Tétouan', 'تطوان', 'Tetouan'),
};
