- id: 1
  name: { hi: सत्य वचन, en: Truthful Speech }
  tagline: { hi: 'सच बोलो, प्यार से बोलो।', en: 'Say what is true, kindly.' }
- id: 2
  name: { hi: अहिंसा और करुणा, en: Non-violence and Compassion }
  tagline: { hi: हर जीव का दुख समझो।, en: Be gentle with all that lives. }
- id: 3
  name: { hi: 'माता-पिता, गुरु का आदर', en: Respect for Parents and Teachers }
  tagline: { hi: 'जो सँवारते हैं, उनका मान रखो।', en: Honour those who help you grow. }
- id: 4
  name: { hi: स्वच्छता और दिनचर्या, en: Cleanliness and Daily Routine }
  tagline: { hi: 'साफ़ तन, सधा हुआ दिन।', en: 'A clean body, a steady day.' }
- id: 5
  name: { hi: परिश्रम और स्वावलंबन, en: Diligence and Self-reliance }
  tagline: { hi: 'अपना काम, अपनी मेहनत से।', en: 'Do your own work, and keep at it.' }
- id: 6
  name: { hi: आत्मसंयम, en: Self-control }
  tagline: { hi: 'रुको, सोचो, फिर चुनो।', en: 'Pause, think, then choose.' }
- id: 7
  name: { hi: प्रकृति की देखभाल, en: Care for Nature }
  tagline: { hi: 'धरती, पानी और पेड़ों को सहेजो।', en: 'Look after earth, water and trees.' }
- id: 8
  name: { hi: समाज और राष्ट्र, en: Society and Nation }
  tagline: { hi: 'साथ चलो, सबका सोचो।', en: 'Walk together, and think of all.' }
