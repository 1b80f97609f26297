/** English for the Arabic sentences of the `arabic-menu`, `arabic-page` and `bilingual-sign` photos. */
export const PHOTO_TRANSLATIONS: Record<string, string> = {
  'قائمة الطعام': 'Menu',
  'شوربة عدس': 'Lentil soup',
  'حمص بالطحينة': 'Hummus with tahini',
  'سلطة فتوش': 'Fattoush salad',
  'ورق عنب': 'Stuffed vine leaves',
  'كبسة دجاج': 'Chicken kabsa',
  'مشاوي مشكلة': 'Mixed grill',
  'سمك مقلي مع الأرز': 'Fried fish with rice',
  'شاورما لحم': 'Beef shawarma',
  'كنافة بالجبن': 'Cheese kunafa',
  'عصير برتقال طازج': 'Fresh orange juice',
  'قهوة عربية': 'Arabic coffee',
  'شاي بالنعناع': 'Mint tea',
  'يرجى من جميع المسافرين الحضور إلى المطار قبل موعد الإقلاع بثلاث ساعات، والتأكد من صلاحية جواز السفر وتأشيرة الدخول.':
    'All passengers are asked to arrive at the airport three hours before departure, and to check that their passport and entry visa are valid.',
  'لا يسمح بحمل السوائل أو الأدوات الحادة داخل حقيبة اليد.':
    'Liquids and sharp objects are not allowed in hand luggage.',
  'هل تحتاج إلى مساعدة خاصة أثناء الرحلة؟': 'Do you need special assistance during the flight?',
  'تواصل مع مكتب خدمة العملاء في الطابق الأرضي.':
    'Contact the customer service desk on the ground floor.',
  'تقدم وجبة الإفطار يوميا في المطعم الرئيسي من السابعة حتى العاشرة صباحا.':
    'Breakfast is served daily in the main restaurant from seven to ten.',
  'يمكن للنزلاء استخدام المسبح والنادي الرياضي دون رسوم إضافية.':
    'Guests may use the pool and the gym at no extra charge.',
  'إدارة الفندق غير مسؤولة عن فقدان الأشياء الثمينة التي لم تحفظ في الخزانة.':
    'The hotel is not responsible for the loss of valuables that are not kept in the safe.',
  'يلتزم المستأجر بدفع قيمة الإيجار في بداية كل شهر، ويتحمل تكاليف الماء والكهرباء طوال مدة العقد.':
    'The tenant pays the rent at the start of each month, and covers water and electricity for the term of the contract.',
  'يحفظ الدواء في مكان بارد وجاف بعيدا عن متناول الأطفال.':
    'Keep the medicine in a cool, dry place, out of the reach of children.',
  'استشر الطبيب إذا استمرت الأعراض أكثر من أسبوع.':
    'See a doctor if the symptoms last more than a week.',
  'مخرج الطوارئ': 'Emergency exit',
  'ممنوع التدخين': 'No smoking',
};
