- id: level-1
  name: { hi: बीज, en: Seed }
  description:
    hi: हर बड़ा पेड़ एक नन्हे बीज से ही उगता है।
    en: Every great tree begins as one small seed.
  rarity: common
  unlockRule: level:Jigyasu
- id: level-2
  name: { hi: अंकुर, en: Sprout }
  description:
    hi: रोज़ थोड़ा-सा पानी मिले, तो बीज मिट्टी से सिर उठा ही लेता है।
    en: With a little water every day, the seed lifts its head from the soil.
  rarity: common
  unlockRule: level:Sadhak
- id: level-3
  name: { hi: नया पेड़, en: Young Tree }
  description:
    hi: अभ्यास से जड़ें गहरी हुईं, और अब डाल पर चिड़िया आ बैठी है।
    en: Practice has deepened the roots, and now a bird rests on the branch.
  rarity: rare
  unlockRule: level:Abhyasi
- id: level-4
  name: { hi: बरगद, en: Banyan }
  description:
    hi: जो सचमुच बड़ा होता है, वह सबको छाया देता है।
    en: What has truly grown gives shade to everyone.
  rarity: rare
  unlockRule: level:Gyani
- id: level-5
  name: { hi: जगमग बरगद, en: Banyan of Lights }
  description:
    hi: तुमने जो सीखा और जिया, वह अब औरों को राह दिखाता है।
    en: What you have learnt and lived now lights the way for others.
  rarity: epic
  unlockRule: level:Acharya
- id: streak-3
  name: { hi: तीन दीये, en: Three Lamps }
  description:
    hi: लगातार तीन दिन दीया जला, और एक अच्छी आदत शुरू हो गई।
    en: Three days in a row, and a good habit has begun.
  rarity: common
  unlockRule: streak:3
- id: streak-7
  name: { hi: दीयों की थाली, en: Plate of Lamps }
  description:
    hi: हफ़्ते के हर दिन के नाम एक दीया।
    en: One lamp for every day of the week.
  rarity: rare
  unlockRule: streak:7
- id: streak-30
  name: { hi: दीयों की नदी, en: River of Lamps }
  description:
    hi: तीस दिन के दीयों से पूरी नदी जगमगा उठी।
    en: Thirty days of lamps have set the whole river aglow.
  rarity: epic
  unlockRule: streak:30
- id: streak-100
  name: { hi: दीपस्तंभ, en: Tower of Lamps }
  description:
    hi: सौ दिन की लगन का उजाला दूर से दिखता है।
    en: A hundred steady days can be seen from far away.
  rarity: epic
  unlockRule: streak:100
- id: first-resolve
  name: { hi: पहला संकल्प, en: First Resolve }
  description:
    hi: तुमने जो ठाना, वह घर पर करके दिखाया।
    en: You made a promise, and you kept it at home.
  rarity: common
  unlockRule: first-task
- id: first-verse
  name: { hi: पहला श्लोक, en: First Verse }
  description:
    hi: सदियों पुराने शब्द अब तुम्हारी आवाज़ में गूँजते हैं।
    en: Words that are centuries old now ring out in your voice.
  rarity: common
  unlockRule: first-verse
- id: first-contest
  name: { hi: पहली प्रतियोगिता, en: First Contest }
  description:
    hi: आगे बढ़कर हिस्सा लेना ही पहली जीत है।
    en: Stepping up to take part is the first win.
  rarity: common
  unlockRule: first-contest
- id: topic-1
  name: { hi: हंस, en: Swan }
  description:
    hi: कहते हैं, हंस दूध और पानी को अलग कर देता है, जैसे सच और झूठ को।
    en: The swan is said to tell milk from water, as you tell truth from a lie.
  rarity: rare
  unlockRule: topic:1
- id: topic-2
  name: { hi: साझा छाता, en: Shared Umbrella }
  description:
    hi: दयालु मन के छाते में एक और के लिए हमेशा जगह होती है।
    en: A kind heart always has room for one more under its umbrella.
  rarity: rare
  unlockRule: topic:2
- id: topic-3
  name: { hi: आशीर्वाद, en: Blessing }
  description:
    hi: आदर से जुड़े हाथों को बड़ों का आशीर्वाद मिलता है।
    en: Hands joined in respect are answered with a blessing.
  rarity: rare
  unlockRule: topic:3
- id: topic-4
  name: { hi: कमल, en: Lotus }
  description:
    hi: कमल हर सुबह समय पर खिलता है और कीचड़ में भी साफ़ रहता है।
    en: The lotus opens on time every morning, and stays clean even in mud.
  rarity: rare
  unlockRule: topic:4
- id: topic-5
  name: { hi: मेहनती चींटी, en: Busy Ant }
  description:
    hi: एक-एक दाना ढोकर चींटी अपना भंडार भर लेती है।
    en: One grain at a time, the ant fills her store.
  rarity: rare
  unlockRule: topic:5
- id: topic-6
  name: { hi: शांत कछुआ, en: Calm Tortoise }
  description:
    hi: कछुआ जानता है कि कब आगे बढ़ना है और कब खुद को समेट लेना है।
    en: The tortoise knows when to step out and when to hold back.
  rarity: rare
  unlockRule: topic:6
- id: topic-7
  name: { hi: इंद्रधनुष, en: Rainbow }
  description:
    hi: धरती का ध्यान रखो, तो वह अपने सारे रंग लौटा देती है।
    en: Care for the earth, and it answers in all its colours.
  rarity: rare
  unlockRule: topic:7
- id: topic-8
  name: { hi: तिरंगा, en: Tricolour }
  description:
    hi: हमारी बोलियाँ और घर अलग-अलग हैं, पर झंडा एक है।
    en: We have many languages and many homes, and one flag.
  rarity: rare
  unlockRule: topic:8
