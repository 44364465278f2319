- key: c01
  topicId: 1
  prompt:
    hi: तुमने बिना पूछे लड्डू खा लिया। माँ पूछ रही हैं। क्या करना ठीक है?
    en: You ate a laddu without asking. Mother asks about it. What should you do?
  options:
    - hi: बहन का नाम लगाना
      en: Blame your sister
      picture: blame-other
    - hi: सच बताना
      en: Tell the truth
      picture: admit-mistake
    - hi: बिल्ली का नाम लगाना
      en: Blame the cat
      picture: blame-cat
  correctIndex: 1
  explanation:
    hi: सच बोलने से माँ का भरोसा बना रहता है।
    en: Telling the truth keeps Mother’s trust.
- key: c02
  topicId: 1
  prompt:
    hi: छोटी बहन ने टेढ़ा-मेढ़ा चित्र बनाया। क्या करना ठीक है?
    en: Your little sister drew a wobbly picture. What should you do?
  options:
    - hi: उसे शाबाशी देना
      en: Praise her for trying
      picture: speak-gently
    - hi: चित्र की हँसी उड़ाना
      en: Make fun of the picture
      picture: laugh-at-friend
    - hi: उसे डाँटना
      en: Scold her for it
      picture: shout
  correctIndex: 0
  explanation:
    hi: बात सच्ची भी हो सकती है और मीठी भी।
    en: Words can be both true and kind.
- key: c03
  topicId: 1
  prompt:
    hi: पड़ोस की दादी का बटुआ गिर गया। उन्हें पता नहीं। क्या करना ठीक है?
    en: A neighbour drops her purse and does not notice. What should you do?
  options:
    - hi: अपने पास रख लेना
      en: Keep it for yourself
      picture: keep-purse
    - hi: चुप रह जाना
      en: Say nothing at all
      picture: stay-silent
    - hi: उन्हें बटुआ लौटा देना
      en: Give the purse back to her
      picture: return-purse
  correctIndex: 2
  explanation:
    hi: दूसरे की चीज़ लौटाना ईमानदारी है।
    en: Returning what is not ours is honest.
- key: c04
  topicId: 1
  prompt:
    hi: “सत्यं वद, धर्मं चर।” दूध गिरने का सच बता दिया। अब सही काम क्या है?
    en: “Satyam vada, dharmam chara.” You owned up to spilling milk. What is right next?
  options:
    - hi: फ़र्श पोंछ देना
      en: Wipe the floor clean
      picture: wipe-floor
    - hi: वहाँ से भाग जाना
      en: Run away
      picture: run-away
    - hi: टीवी देखने बैठना
      en: Watch television
      picture: watch-tv
  correctIndex: 0
  explanation:
    hi: सच बोलने के बाद गलती सुधारना भी सही काम है।
    en: After telling the truth, we put the mistake right.
- key: c05
  topicId: 1
  prompt:
    hi: गलती तुम्हारी थी, डाँट भाई को पड़ रही है। क्या करना ठीक है?
    en: Your brother is being scolded for your mistake. What should you do?
  options:
    - hi: भाई पर हँसना
      en: Laugh at him
      picture: laugh-at-friend
    - hi: गलती मान लेना
      en: Say that you did it
      picture: admit-mistake
    - hi: कहीं छिप जाना
      en: Hide somewhere
      picture: hide
  correctIndex: 1
  explanation:
    hi: हमारी गलती की डाँट किसी और को नहीं पड़नी चाहिए।
    en: Nobody else should be scolded for our mistake.
- key: c06
  topicId: 2
  prompt:
    hi: छोटा बच्चा फिसलकर रो रहा है। दया किसमें है?
    en: A small boy slips and cries. Which is the kind thing to do?
  options:
    - hi: हाथ देकर उसे उठाना
      en: Stop and help him up
      picture: help-friend
    - hi: आगे बढ़ जाना
      en: Just walk on
      picture: walk-away
    - hi: अपना खेल खेलते रहना
      en: Carry on playing
      picture: play-alone
  correctIndex: 0
  explanation:
    hi: किसी का दुख देखकर मदद करना दया है।
    en: Kindness is helping when someone is hurt.
- key: c07
  topicId: 2
  prompt:
    hi: इनमें से किसे चोट लगने पर दर्द होता है?
    en: Which of these feels pain when it is hurt?
  options:
    - hi: गेंद
      en: A ball
      picture: ball
    - hi: पत्थर
      en: Stones
      picture: stones
    - hi: पिल्ला
      en: A puppy
      picture: puppy
  correctIndex: 2
  explanation:
    hi: जानवरों को भी हमारी तरह दर्द होता है।
    en: Animals feel pain, just as we do.
- key: c08
  topicId: 2
  prompt:
    hi: “अहिंसा परमो धर्मः।” कौन किसी को नहीं सता रहा?
    en: “Ahimsa paramo dharmah.” Who is hurting no one?
  options:
    - hi: चींटियों का घर तोड़ने वाली
      en: The anthill kicker
      picture: stamp-ants
    - hi: तितली को देखने वाली
      en: The butterfly watcher
      picture: watch-butterfly
    - hi: तितली पकड़ने वाला
      en: The butterfly catcher
      picture: catch-butterfly
  correctIndex: 1
  explanation:
    hi: दूर से देखने में किसी जीव को दुख नहीं होता।
    en: Watching from a distance hurts no creature.
- key: c09
  topicId: 2
  prompt:
    hi: एक बच्चे को कोई अपनी टोली में नहीं ले रहा। क्या करना ठीक है?
    en: Nobody has picked one boy for their team. What should you do?
  options:
    - hi: खेल में बुलाना
      en: Ask him to come and play
      picture: invite-to-play
    - hi: उसे देखकर हँसना
      en: Point and laugh
      picture: laugh-at-friend
    - hi: आगे बढ़ जाना
      en: Just walk on
      picture: walk-away
  correctIndex: 0
  explanation:
    hi: साथ खेलने से उसका अकेलापन दूर होगा।
    en: Joining your game will stop him feeling lonely.
- key: c10
  topicId: 2
  prompt:
    hi: पिल्ले का पानी का कटोरा खाली है। क्या करना ठीक है?
    en: The puppy’s water bowl is empty. What should you do?
  options:
    - hi: उसे गेंद देना
      en: Give it a ball
      picture: ball
    - hi: डाँटकर भगाना
      en: Shoo it away
      picture: chase-puppy
    - hi: कटोरा भरना
      en: Fill the bowl
      picture: water-puppy
  correctIndex: 2
  explanation:
    hi: जानवर माँग नहीं सकते, इसलिए हमें ध्यान रखना है।
    en: Animals cannot ask, so we have to notice.
- key: c11
  topicId: 3
  prompt:
    hi: नानी घर आई हैं। सबसे पहले क्या करना ठीक है?
    en: Grandma has come to visit. What should you do first?
  options:
    - hi: खिलौना माँगना
      en: Ask for a toy
      picture: demand-toy
    - hi: हाथ जोड़कर नमस्ते करना
      en: Greet her with namaste
      picture: greet-grandmother
    - hi: फ़ोन चलाते रहना
      en: Play on the phone
      picture: play-phone
  correctIndex: 1
  explanation:
    hi: घर आए बड़ों का स्वागत आदर से करते हैं।
    en: We welcome our elders with respect.
- key: c12
  topicId: 3
  prompt:
    hi: खाना बनाते हुए दादी ने मदद के लिए बुलाया। क्या करना ठीक है?
    en: Grandma calls you to help with the cooking. What should you do?
  options:
    - hi: सब्ज़ी लाकर देना
      en: Fetch the vegetables
      picture: help-carry
    - hi: टीवी देखते रहना
      en: Keep watching television
      picture: watch-tv
    - hi: चुपके से छिप जाना
      en: Hide until she stops
      picture: hide
  correctIndex: 0
  explanation:
    hi: बुलाने पर मदद के लिए जाना बड़ों का आदर है।
    en: Going to help when called shows respect for our elders.
- key: c13
  topicId: 3
  prompt:
    hi: पापा धूप से लौटे हैं और प्यासे हैं। क्या करना ठीक है?
    en: Papa is back from the hot sun and is thirsty. What should you do?
  options:
    - hi: खिलौने की ज़िद करना
      en: Demand a new toy
      picture: demand-toy
    - hi: बैठे रहना
      en: Just keep sitting
      picture: stay-seated
    - hi: उन्हें पानी लाकर देना
      en: Bring him some water
      picture: bring-water
  correctIndex: 2
  explanation:
    hi: जो हमारा ध्यान रखते हैं, हम भी उनका ध्यान रखें।
    en: We care for those who care for us.
- key: c14
  topicId: 3
  prompt:
    hi: गुरु पूर्णिमा पर हम खास तौर पर किसे धन्यवाद देते हैं?
    en: Whom do we specially thank on Guru Purnima?
  options:
    - hi: दुकानदार को
      en: Shopkeepers
      picture: shopkeeper
    - hi: शिक्षक को
      en: Teachers
      picture: teacher
    - hi: बस चालक को
      en: Bus drivers
      picture: driver
  correctIndex: 1
  explanation:
    hi: गुरु पूर्णिमा सिखाने वालों के आदर का दिन है।
    en: Guru Purnima honours those who teach us.
- key: c15
  topicId: 3
  prompt:
    hi: माँ ने धुले कपड़े लाकर रखे हैं। उनकी मदद कैसे होगी?
    en: Mother has brought in the clean washing. How can you help?
  options:
    - hi: कपड़े तह करना
      en: Help fold the clothes
      picture: fold-clothes
    - hi: उनसे हाथ पोंछना
      en: Wipe your hands on it
      picture: wipe-on-shirt
    - hi: माँ पर छोड़ देना
      en: Leave it to Mother
      picture: leave-to-mother
  correctIndex: 0
  explanation:
    hi: छोटे हाथ भी घर के काम में मदद कर सकते हैं।
    en: Small hands can help at home too.
- key: c16
  topicId: 4
  prompt:
    hi: पिल्ले के साथ खेले, अब खाना लगा है। पहले क्या करना है?
    en: You played with a puppy, and now lunch is ready. What comes first?
  options:
    - hi: झट से खाना खाना
      en: Eat straight away
      picture: eat
    - hi: कपड़ों से हाथ पोंछना
      en: Wipe hands on clothes
      picture: wipe-on-shirt
    - hi: साबुन से हाथ धोना
      en: Wash your hands with soap
      picture: wash-hands
  correctIndex: 2
  explanation:
    hi: हाथ साफ़ दिखें, तब भी उन पर कीटाणु हो सकते हैं।
    en: Hands can carry germs even when they look clean.
- key: c17
  topicId: 4
  prompt:
    hi: नहाने के बाद क्या पहनना चाहिए?
    en: What should you wear after a bath?
  options:
    - hi: मैले कपड़े
      en: Muddy clothes
      picture: wipe-on-shirt
    - hi: धुले हुए साफ़ कपड़े
      en: Fresh, clean clothes
      picture: clothes
    - hi: खेल में भीगे कपड़े
      en: Wet play clothes
      picture: splash-water
  correctIndex: 1
  explanation:
    hi: साफ़ शरीर पर साफ़ कपड़े पहनते हैं।
    en: A clean body needs clean clothes.
- key: c18
  topicId: 4
  prompt:
    hi: रात हो गई है। सुबह स्कूल है। क्या करना ठीक है?
    en: It is late at night. There is school tomorrow. What should you do?
  options:
    - hi: समय पर सो जाना
      en: Go to sleep on time
      picture: sleep
    - hi: टीवी देखते रहना
      en: Keep watching television
      picture: watch-tv
    - hi: गेंद खेलते रहना
      en: Keep playing ball
      picture: play-alone
  correctIndex: 0
  explanation:
    hi: पूरी नींद से सुबह शरीर ताज़ा रहता है।
    en: A full night’s sleep leaves you fresh in the morning.
- key: c19
  topicId: 4
  prompt:
    hi: दाँतों को साफ़ कौन रखता है?
    en: What keeps your teeth clean?
  options:
    - hi: मीठे लड्डू
      en: Sweet laddus
      picture: laddus
    - hi: नहाने का साबुन
      en: Bath soap
      picture: soap
    - hi: ब्रश
      en: A brush
      picture: toothbrush
  correctIndex: 2
  explanation:
    hi: सुबह और रात, दोनों समय ब्रश करना चाहिए।
    en: Brush twice a day, morning and night.
- key: c20
  topicId: 4
  prompt:
    hi: बाहर की गंदगी घर में न आए। दरवाज़े पर क्या उतारें?
    en: What do we leave at the door to keep street dirt out?
  options:
    - hi: किताब
      en: A book
      picture: book
    - hi: जूते
      en: Shoes
      picture: shoes
    - hi: फिरकी
      en: A pinwheel
      picture: pinwheel
  correctIndex: 1
  explanation:
    hi: जूतों के तलों में सड़क की गंदगी लगी होती है।
    en: The soles of our shoes carry dirt from the street.
- key: c21
  topicId: 5
  prompt:
    hi: एक सवाल समझ नहीं आया। क्या करना ठीक है?
    en: You do not understand a sum. What should you do?
  options:
    - hi: शिक्षिका से पूछना
      en: Ask the teacher
      picture: ask-teacher
    - hi: चुप रह जाना
      en: Say nothing at all
      picture: stay-silent
    - hi: दोस्त से गप्पें मारना
      en: Chat with a friend instead
      picture: chat
  correctIndex: 0
  explanation:
    hi: पूछने से कठिन बात भी समझ आ जाती है।
    en: Asking makes hard things clear.
- key: c22
  topicId: 5
  prompt:
    hi: लिखावट सुंदर बनानी है। क्या करना होगा?
    en: You want neater handwriting. What will help?
  options:
    - hi: बस नए रंग खरीदना
      en: Just buying new crayons
      picture: crayon
    - hi: रोज़ थोड़ा लिखना
      en: Writing a little daily
      picture: practise-writing
    - hi: बैठकर सोचते रहना
      en: Sitting and wishing
      picture: stay-seated
  correctIndex: 1
  explanation:
    hi: लिखावट अपने अभ्यास से ही सुधरती है।
    en: Only your own practice improves your writing.
- key: c23
  topicId: 5
  prompt:
    hi: इनमें अपना काम खुद कौन कर रहा है?
    en: Who is doing their own work?
  options:
    - hi: माँ से बस्ता उठवाने वाला
      en: The one letting Mother carry it
      picture: leave-to-mother
    - hi: खिलौने छोड़ जाने वाली
      en: The one leaving toys out
      picture: leave-toys
    - hi: बस्ता लगाने वाला
      en: The one packing a bag
      picture: pack-bag
  correctIndex: 2
  explanation:
    hi: अपना काम खुद करना स्वावलंबन है।
    en: Doing your own jobs is being self-reliant.
- key: c24
  topicId: 5
  prompt:
    hi: खेल ख़त्म हुआ। गुटके फ़र्श पर पड़े हैं। क्या करना ठीक है?
    en: Playtime is over. Your blocks are on the floor. What should you do?
  options:
    - hi: खुद समेटना
      en: Put them away
      picture: tidy-toys
    - hi: लात से कोने में करना
      en: Kick them into a corner
      picture: kick-blocks
    - hi: बिखरे छोड़ देना
      en: Leave them lying about
      picture: leave-toys
  correctIndex: 0
  explanation:
    hi: जिसने खेला, समेटना भी उसी का काम है।
    en: Whoever plays also tidies up.
- key: c25
  topicId: 5
  prompt:
    hi: पढ़ते समय कई शब्द कठिन लगते हैं। अच्छा पढ़ना कैसे आएगा?
    en: Many words are hard for you to read. How will you get better?
  options:
    - hi: पढ़ाई से छिपकर
      en: By hiding at reading time
      picture: hide
    - hi: बैठकर रोने से
      en: By crying about it
      picture: cry
    - hi: रोज़ पढ़कर
      en: By reading daily
      picture: read
  correctIndex: 2
  explanation:
    hi: रोज़ का अभ्यास बूँद-बूँद की तरह जुड़ता है।
    en: Daily practice adds up, drop by drop.
- key: c26
  topicId: 6
  prompt:
    hi: तुम खेल हार गए और गुस्सा आ रहा है। क्या करना ठीक है?
    en: You lost a game and feel angry. What should you do?
  options:
    - hi: खिलौनों को लात मारना
      en: Kick the toys about
      picture: kick-blocks
    - hi: रुककर लंबी साँस लेना
      en: Stop and breathe slowly
      picture: breathe
    - hi: साथी को दोष देना
      en: Blame your partner
      picture: blame-other
  correctIndex: 1
  explanation:
    hi: रुककर साँस लेने से मन शांत होता है।
    en: Pausing to breathe calms your mind.
- key: c27
  topicId: 6
  prompt:
    hi: दुकान में माँ ने नए खिलौने के लिए मना किया। क्या करना ठीक है?
    en: Mother says no to a new toy at the shop. What should you do?
  options:
    - hi: ज़िद करते रहना
      en: Keep on demanding it
      picture: demand-toy
    - hi: दुकान में बैठकर रोते रहना
      en: Sit and cry in the shop
      picture: cry
    - hi: अपने खिलौने से खेलना
      en: Enjoy the toy you have
      picture: enjoy-toy
  correctIndex: 2
  explanation:
    hi: हर चीज़ न मिले, तब भी हम खुश रह सकते हैं।
    en: We can be happy without having everything.
- key: c28
  topicId: 6
  prompt:
    hi: फ़ोन देखने का समय पूरा हो गया। अब क्या करना ठीक है?
    en: Your phone time is over. What should you do now?
  options:
    - hi: फ़ोन चलाते रहना
      en: Play on the phone
      picture: play-phone
    - hi: गुटकों से खेलना
      en: Play with blocks
      picture: build-blocks
    - hi: छिपकर फ़ोन देखना
      en: Hide with the phone
      picture: hide
  correctIndex: 1
  explanation:
    hi: तय समय पर खुद रुक जाना संयम है।
    en: Stopping at the agreed time is self-control.
- key: c29
  topicId: 6
  prompt:
    hi: किसी का पैर गलती से तुम्हारे पैर पर पड़ गया। क्या करना ठीक है?
    en: Someone steps on your foot by mistake. What should you do?
  options:
    - hi: शांति से बताना
      en: Tell them in a calm voice
      picture: speak-gently
    - hi: उसे धक्का देना
      en: Push them right back
      picture: push-ahead
    - hi: ज़ोर से चिल्लाना
      en: Shout loudly
      picture: shout
  correctIndex: 0
  explanation:
    hi: गलती किसी से भी हो सकती है। शांति से कहना काफ़ी है।
    en: Anyone can make a mistake. A calm word is enough.
- key: c30
  topicId: 6
  prompt:
    hi: इनमें अपने मन पर काबू किसका है?
    en: Who is showing self-control?
  options:
    - hi: गेंद छीनने वाले
      en: Those grabbing the ball
      picture: snatch-toy
    - hi: कतार में रुकने वाले
      en: Those waiting in line
      picture: wait-in-line
    - hi: सारी मिठाई खाने वाला
      en: The one eating every sweet
      picture: eat-many-sweets
  correctIndex: 1
  explanation:
    hi: मन करने पर भी अपनी बारी तक रुकना संयम है।
    en: Waiting your turn when you want to rush is self-control.
- key: c31
  topicId: 7
  prompt:
    hi: धूप में पौधा मुरझा रहा है। क्या करना ठीक है?
    en: A plant is drooping in the heat. What should you do?
  options:
    - hi: पौधे को सींचना
      en: Water the plant
      picture: water-plant
    - hi: उसके पत्ते नोचना
      en: Pull off its leaves
      picture: pluck-leaves
    - hi: उसमें दूध डालना
      en: Pour milk on it
      picture: milk
  correctIndex: 0
  explanation:
    hi: पौधों को भी प्यास लगती है। उन्हें पानी चाहिए।
    en: Plants get thirsty too. They need water.
- key: c32
  topicId: 7
  prompt:
    hi: बाल्टी भर गई, पर नल चल रहा है। क्या करना ठीक है?
    en: The bucket is full, but the tap is still on. What should you do?
  options:
    - hi: पानी में छप-छप करना
      en: Splash in the water
      picture: splash-water
    - hi: खेलने भाग जाना
      en: Run off to play
      picture: run-away
    - hi: जाकर नल बंद करना
      en: Go and turn off the tap
      picture: close-tap
  correctIndex: 2
  explanation:
    hi: बाल्टी भरते ही नल बंद करने से पानी बचता है।
    en: Turning off the tap at once saves water.
- key: c33
  topicId: 7
  prompt:
    hi: तितलियाँ बाग़ में आएँ, इसके लिए क्या लगाएँ?
    en: What should we put in a garden to bring butterflies?
  options:
    - hi: पत्थर
      en: Stones
      picture: stones
    - hi: फूल
      en: Flowers
      picture: flowers
    - hi: फिरकी
      en: A pinwheel
      picture: pinwheel
  correctIndex: 1
  explanation:
    hi: तितलियाँ फूलों का रस पीती हैं।
    en: Butterflies drink nectar from flowers.
- key: c34
  topicId: 7
  prompt:
    hi: संस्कृत में “वृक्ष” किसे कहते हैं?
    en: What is a “vriksha” in Sanskrit?
  options:
    - hi: पेड़
      en: A tree
      picture: tree
    - hi: पानी
      en: Water
      picture: water
    - hi: चिड़िया
      en: A bird
      picture: sparrow
  correctIndex: 0
  explanation:
    hi: वृक्ष यानी पेड़, जो हमें छाया और फल देता है।
    en: Vriksha means a tree, which gives us shade and fruit.
- key: c35
  topicId: 7
  prompt:
    hi: नदी किनारे खाना खाया। अब कूड़े का क्या करें?
    en: You had a picnic by the river. What do you do with the rubbish?
  options:
    - hi: वहीं किनारे पर छोड़ देना
      en: Leave it on the bank
      picture: drop-litter
    - hi: पत्थर के पीछे छिपाना
      en: Hide it behind a rock
      picture: stones
    - hi: कूड़ेदान में डालना
      en: Put it in the dustbin
      picture: use-dustbin
  correctIndex: 2
  explanation:
    hi: किनारे का कूड़ा नदी में जाकर पानी गंदा करता है।
    en: Rubbish on the bank washes in and dirties the river.
- key: c36
  topicId: 8
  prompt:
    hi: स्वतंत्रता दिवस पर स्कूल में क्या फहराते हैं?
    en: What do we hoist at school on Independence Day?
  options:
    - hi: चमकता इनाम
      en: A shiny prize
      picture: trophy
    - hi: तिरंगा
      en: Our flag
      picture: flag
    - hi: रंगीन फिरकी
      en: A pinwheel
      picture: pinwheel
  correctIndex: 1
  explanation:
    hi: तिरंगा हम सब भारतवासियों का झंडा है।
    en: The tricolour is the flag of every Indian.
- key: c37
  topicId: 8
  prompt:
    hi: मोहल्ले का बाग़ किसके लिए है?
    en: Who is the neighbourhood park for?
  options:
    - hi: सबके लिए
      en: Everyone
      picture: everyone
    - hi: सिर्फ़ मेरे लिए
      en: Only me
      picture: one-child
    - hi: सिर्फ़ मेरे दोस्तों के लिए
      en: Only my friends
      picture: two-friends
  correctIndex: 0
  explanation:
    hi: बाग़ सबका है, इसलिए सब उसका ध्यान रखते हैं।
    en: The park belongs to all, so we all look after it.
- key: c38
  topicId: 8
  prompt:
    hi: “वसुधैव कुटुम्बकम्” में वसुधा क्या है?
    en: In “Vasudhaiva kutumbakam”, what is vasudha?
  options:
    - hi: सूरज
      en: The sun
      picture: sun
    - hi: बड़ा पेड़
      en: A big tree
      picture: tree
    - hi: धरती
      en: The earth
      picture: earth
  correctIndex: 2
  explanation:
    hi: वसुधा यानी धरती, जो हम सबका घर है।
    en: Vasudha is the earth, the home of us all.
- key: c39
  topicId: 8
  prompt:
    hi: सैर में एक दोस्त पीछे रह गया। क्या करना ठीक है?
    en: A friend falls behind on a class walk. What should you do?
  options:
    - hi: और आगे भाग जाना
      en: Run further ahead
      picture: run-away
    - hi: उस पर हँसना
      en: Point and laugh
      picture: laugh-at-friend
    - hi: रुककर उसके साथ चलना
      en: Wait and walk with him
      picture: walk-together
  correctIndex: 2
  explanation:
    hi: मिलकर चलने में कोई पीछे नहीं छूटता।
    en: When we walk together, nobody is left behind.
- key: c40
  topicId: 8
  prompt:
    hi: बीमार लोगों को ठीक करके सबकी मदद कौन करता है?
    en: Who helps us all by making sick people well?
  options:
    - hi: दुकानदार
      en: The shopkeeper
      picture: shopkeeper
    - hi: डॉक्टर
      en: The doctor
      picture: doctor
    - hi: बस चालक
      en: The bus driver
      picture: driver
  correctIndex: 1
  explanation:
    hi: डॉक्टर मेहनत करते हैं, ताकि सब स्वस्थ रहें।
    en: Doctors work so that everyone can be healthy.
